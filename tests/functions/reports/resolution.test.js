import { setUpReportFixture } from '../../support/reportFixture.js';
import { seedReport, THIRD_PARTY_MODE } from '../../support/reports.js';
import { setUpServer } from '../../support/server.js';
import { createCitizen } from '../../support/users.js';

const server = setUpServer();
const { callAsCitizen, createReport, getReport, resolveReport } = setUpReportFixture(server);

let original;
beforeEach(async () => {
  original = await createReport(THIRD_PARTY_MODE);
  await resolveReport(original);
});

const sendAnswer = (isFixed, { id } = original) =>
  callAsCitizen('answerReportResolution', { reportId: id, isFixed });
const createFollowUp = (overrides) => createReport(overrides, { originalReportId: original.id });

describe('answerReportResolution', () => {
  test('keeps the latest answer and the status', async () => {
    await sendAnswer(false);
    await sendAnswer(true);
    expect(await getReport(original)).toMatchObject({ isFixed: true, status: 'resolved' });
  });

  test('changes nothing when repeated', async () => {
    await sendAnswer(true);
    const answeredReport = await getReport(original);
    await sendAnswer(true);
    expect(await getReport(original)).toEqual(answeredReport);
  });

  test('does not overrule a follow-up', async () => {
    await createFollowUp();
    await sendAnswer(true);
    expect(await getReport(original)).toMatchObject({ isFixed: false });
  });

  test('refuses an open report', async () => {
    await expect(sendAnswer(true, await createReport())).toBeRefusedWith('report_not_resolved');
  });

  test("refuses another user's report", async () => {
    const input = { reportId: original.id, isFixed: true };
    await expect(
      server.call('answerReportResolution', await createCitizen(server), input),
    ).toBeRefusedWith('report_not_found');
  });
});

describe('a follow-up', () => {
  test('is a new report linked to the original, which stays resolved', async () => {
    const followUp = await createFollowUp();
    expect(followUp).toMatchObject({
      status: 'submitted',
      followUpOf: { id: original.id, number: original.number },
    });
    expect(await getReport(original)).toMatchObject({
      status: 'resolved',
      isFixed: false,
      followUp: { id: followUp.id, number: followUp.number },
    });
  });

  test('is filed once when its submission is repeated', async () => {
    const followUp = await createFollowUp();
    const input = { reportId: followUp.id, originalReportId: original.id };
    expect(await callAsCitizen('submitReport', input)).toEqual(followUp);
  });

  test.each([
    ['keeps the cédula of the same', THIRD_PARTY_MODE.affectedName, [THIRD_PARTY_MODE.affectedId]],
    ['copies no cédula to another', 'Ana Torres', []],
  ])('%s third party', async (_description, affectedName, expectedIds) => {
    const { id } = await createFollowUp({ mode: 'third_party', affectedName });
    const documents = await server.listDocuments(`reports/${id}/private`);
    expect(documents.map(({ affectedId }) => affectedId)).toEqual(expectedIds);
  });

  test('is refused when the original already has one', async () => {
    await createFollowUp();
    await expect(createFollowUp()).toBeRefusedWith('follow_up_exists');
  });

  test("cannot contest another user's report", async () => {
    await expect(
      seedReport(server, await createCitizen(server), {}, { originalReportId: original.id }),
    ).toBeRefusedWith('report_not_found');
  });
});
