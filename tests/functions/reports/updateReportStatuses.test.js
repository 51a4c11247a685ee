import { DELETED_USER_ID } from '@mapire/domain/accounts';
import { buildReportBatches } from '@mapire/domain/reports';
import { setUpReportFixture } from '../../support/reportFixture.js';
import { buildDraft, copyReport, WATER_OUTAGE_ID } from '../../support/reports.js';
import { setUpServer } from '../../support/server.js';

const server = setUpServer();
const { fixture, callAsCitizen, callAsOperator, createReport, getReport, listPushes } =
  setUpReportFixture(server);

const NOTE = 'El servicio quedó restablecido.';

let report;
beforeEach(async () => {
  report = await createReport();
});

function resolveBatch(reportIds, input) {
  return callAsOperator('updateReportStatuses', {
    reportIds,
    status: 'resolved',
    note: NOTE,
    ...input,
  });
}

async function listOutageBatches() {
  const { reports } = await callAsOperator('listOutageReports', { outageId: WATER_OUTAGE_ID });
  return buildReportBatches(reports);
}

const listResolutionPushes = (userId) =>
  listPushes(userId).filter(({ body }) => body.includes('Resuelto'));

test('gives each report the whole chain of events, with the note on the last', async () => {
  await resolveBatch([report.id]);
  const events = await server.listDocuments(`reports/${report.id}/events`);
  expect(Object.fromEntries(events.map(({ status, note }) => [status, note]))).toEqual({
    submitted: null,
    in_review: null,
    in_progress: null,
    resolved: NOTE,
  });
});

test('pushes once to each owner of an outage when an interrupted change starts over', async () => {
  const userIds = [fixture.citizen.uid, ...(await copyReport(server, report, 59))];
  const batches = await listOutageBatches();

  await resolveBatch(batches[0]);
  for (const reportIds of batches) await resolveBatch(reportIds);

  expect(await listOutageBatches()).toEqual([]);
  expect(userIds.map((userId) => listResolutionPushes(userId).length)).toEqual(Array(60).fill(1));
});

test('pushes once to an owner of several reports', async () => {
  await resolveBatch([report.id, (await createReport()).id]);
  expect(listResolutionPushes()).toMatchObject([{ title: `Reporte ${report.number} y 1 más` }]);
});

test('answers a repeated request with the first result', async () => {
  await resolveBatch([report.id], { requestId: 'request' });
  expect(await resolveBatch([report.id], { requestId: 'request' })).toEqual({ changedCount: 1 });
});

test('changes a report once when two batches race for it', async () => {
  const results = await Promise.all([
    resolveBatch([report.id]),
    resolveBatch([report.id], { status: 'rejected' }),
  ]);
  expect(results.map(({ changedCount }) => changedCount).sort()).toEqual([0, 1]);
});

test('skips a withdrawn report, a draft, an unknown ID and a repeated ID', async () => {
  const withdrawnReport = await createReport();
  await callAsCitizen('withdrawReport', { reportId: withdrawnReport.id });
  await server.db.doc('reports/draft').set(buildDraft(fixture.citizen.uid));

  const result = await resolveBatch([withdrawnReport.id, 'draft', 'unknown', report.id, report.id]);
  expect(result).toEqual({ changedCount: 1 });
});

test("changes a deleted account's report and notifies nobody", async () => {
  await server.db.doc(`reports/${report.id}`).update({ userId: DELETED_USER_ID });
  await resolveBatch([report.id]);
  expect(await getReport(report)).toMatchObject({ status: 'resolved' });
  expect(await server.getDocument(`notifications/${report.id}_resolved`)).toBeNull();
});

test('records the changed numbers in the audit log', async () => {
  await resolveBatch([report.id]);
  expect(await server.listDocuments('auditLog')).toMatchObject([
    { actorId: fixture.operator.uid, details: { toStatus: 'resolved', numbers: [report.number] } },
  ]);
});

test('refuses to close reports without a note', async () => {
  await expect(resolveBatch([report.id], { note: ' ' })).toBeRefusedWith('invalid_input');
});
