import { MAX_AGGREGATED_COUNT } from '@mapire/domain/documents';
import { recountOutage } from '@mapire/functions/src/reports/counts/outageCounts.js';
import { setUpReportFixture } from '../../support/reportFixture.js';
import { COLLECTIVE_MODE, copyReport, GAS_LEAK, WATER_OUTAGE_ID } from '../../support/reports.js';
import { setUpServer } from '../../support/server.js';

const server = setUpServer();
const { callAsCitizen, callAsOperator, createReport, resolveReport } = setUpReportFixture(server);

const OUTAGE = { outageId: WATER_OUTAGE_ID };

const getSummary = () => callAsCitizen('getOutageSummary', OUTAGE);
const getStoredOutage = () => server.getDocument(`outages/${WATER_OUTAGE_ID}`);
const publishNotice = (text) => callAsOperator('publishOutageNotice', { ...OUTAGE, text });

let report;
beforeEach(async () => {
  report = await createReport();
});

describe('getOutageSummary', () => {
  test.each([
    [2, null],
    [3, 3],
  ])('gives the count of %d reports as %s', async (reportCount, expectedCount) => {
    await copyReport(server, report, reportCount - 1);
    expect(await getSummary()).toEqual({ reportCount: expectedCount, notice: null });
  });

  test('counts only the open reports of that problem in that parish', async () => {
    await copyReport(server, report, 3);
    await resolveReport(report);
    await createReport({ problemType: 'low_pressure' });
    await createReport({ parishId: 'VE-M_chacao_chacao' });
    expect(await getSummary()).toMatchObject({ reportCount: 3 });
  });
});

describe('the stored totals', () => {
  test('are not written by a submission', async () => {
    expect(await server.listDocuments('outages')).toEqual([]);
  });

  test('count a collective report as its affected people', async () => {
    await createReport(COLLECTIVE_MODE);
    await server.runJob('recountReports');
    expect(await getStoredOutage()).toMatchObject({
      reportCount: 2,
      peopleCount: 61,
      startedAt: report.createdAt,
    });
  });

  test('leave out urgent reports', async () => {
    await createReport(GAS_LEAK);
    await server.runJob('recountReports');
    expect(await server.listDocuments('outages')).toMatchObject([{ id: WATER_OUTAGE_ID }]);
  });

  test('drop a withdrawn report at the next recount', async () => {
    await server.runJob('recountReports');
    await callAsCitizen('withdrawReport', { reportId: report.id });
    await server.runJob('recountReports');
    expect(await getStoredOutage()).toMatchObject({ reportCount: 0, peopleCount: 0 });
  });

  test('drop a resolved report without waiting for the job', async () => {
    await createReport();
    await resolveReport(report);
    expect(await getStoredOutage()).toMatchObject({ reportCount: 1 });
  });

  test('are not replaced by an older count', async () => {
    await server.db
      .doc(`outages/${WATER_OUTAGE_ID}`)
      .set({ reportCount: 9, countedAt: new Date('2100-01-01') });
    await server.runJob('recountReports');
    expect(await getStoredOutage()).toMatchObject({ reportCount: 9 });
  });

  test('are stored for more outages than one batch holds', async () => {
    const outageIds = Array.from({ length: 30 }, (_, index) => `outage${index}`);
    const requests = server.db.collection('recountRequests');
    await Promise.all(outageIds.map((outageId) => requests.add({ outageId })));

    await server.runJob('recountReports');

    const storedIds = (await server.listDocuments('outages')).map(({ id }) => id);
    expect(storedIds).toEqual(expect.arrayContaining(outageIds));
  });

  test('leave no recount request behind', async () => {
    await server.runJob('recountReports');
    expect(await server.listDocuments('recountRequests')).toEqual([]);
  });
});

describe('an outage too large to count within a call', () => {
  const REPORT_COUNT = MAX_AGGREGATED_COUNT + 2;

  beforeEach(async () => {
    await copyReport(server, report, REPORT_COUNT - 1);
    await recountOutage(server.buildContext(), WATER_OUTAGE_ID);
  });

  test('is summarised with its stored count', async () => {
    expect(await getSummary()).toMatchObject({ reportCount: REPORT_COUNT });
  });

  test('is not recounted by a status change', async () => {
    await resolveReport(report);
    expect(await getStoredOutage()).toMatchObject({ reportCount: REPORT_COUNT });
  });
});

test('listOutageReports lists each report once across its pages', async () => {
  await copyReport(server, report, 250);

  const firstPage = await callAsOperator('listOutageReports', OUTAGE);
  const { afterReportId } = firstPage;
  const lastPage = await callAsOperator('listOutageReports', { ...OUTAGE, afterReportId });

  expect(firstPage.reports).toHaveLength(250);
  expect(lastPage).toEqual({ reports: [expect.anything()], afterReportId: null });
  expect(firstPage.reports).not.toContainEqual(lastPage.reports[0]);
});

describe('a notice', () => {
  test('replaces the previous one in the summary', async () => {
    await publishNotice('Buscamos la avería.');
    await publishNotice('  El agua vuelve esta noche. ');
    expect((await getSummary()).notice).toMatchObject({
      text: 'El agua vuelve esta noche.',
      parishId: report.parishId,
    });
  });

  test.each([
    ['blank', ' '],
    ['over 280 characters', 'a'.repeat(281)],
  ])('cannot be %s', async (_description, text) => {
    await expect(publishNotice(text)).toBeRefusedWith('invalid_input');
  });

  test('cannot be published for an outage that has ended', async () => {
    await resolveReport(report);
    await expect(publishNotice('Buscamos la avería.')).toBeRefusedWith('outage_ended');
  });

  test.each([
    ['an operator removes it', () => callAsOperator('removeOutageNotice', OUTAGE)],
    ['the last report closes', () => resolveReport(report)],
  ])('disappears when %s', async (_description, endNotice) => {
    await publishNotice('Buscamos la avería.');
    await endNotice();
    expect(await getSummary()).toMatchObject({ notice: null });
  });
});
