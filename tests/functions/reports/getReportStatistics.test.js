import { DAY_MS, HOUR_MS } from '@mapire/domain/time';
import { setUpReportFixture } from '../../support/reportFixture.js';
import { buildDraft } from '../../support/reports.js';
import { setUpServer } from '../../support/server.js';

const server = setUpServer();
const { fixture, callAsCitizen, callAsOperator, createReport, resolveReport } =
  setUpReportFixture(server);

// 21:00 on 8 January in Caracas.
const NOW = Date.parse('2027-01-09T01:00:00Z');

const recountReports = () => server.runJob('recountReports');

async function getStatistics() {
  await recountReports();
  return callAsOperator('getReportStatistics', { dayCount: 7 }, { now: NOW });
}

const createReportAt = (now, overrides) => createReport(overrides, { now });
const omitEmptyGroups = (groups) => groups.filter(({ reportCount }) => reportCount > 0);

test('counts reports by Caracas day within the period', async () => {
  for (const ageMs of [0, 21 * HOUR_MS, 22 * HOUR_MS, 6 * DAY_MS, 7 * DAY_MS])
    await createReportAt(NOW - ageMs);

  const { reportCount, days } = await getStatistics();
  expect(reportCount).toBe(4);
  expect(omitEmptyGroups(days)).toMatchObject([
    { date: '2027-01-02', reportCount: 1 },
    { date: '2027-01-07', reportCount: 1 },
    { date: '2027-01-08', reportCount: 2 },
  ]);
});

test('counts reports by category and by state', async () => {
  await createReportAt(NOW);
  await createReportAt(NOW, { category: 'social', subcategory: 'school' });

  const { categories, states } = await getStatistics();
  expect(omitEmptyGroups([...categories, ...states])).toEqual([
    { id: 'services', reportCount: 1 },
    { id: 'social', reportCount: 1 },
    { id: 'VE-M', reportCount: 2 },
  ]);
});

test('averages the response and resolution times of the reports that have them', async () => {
  const filedAt = NOW - DAY_MS;
  const notedReport = await createReportAt(filedAt);
  await callAsOperator(
    'addReportNote',
    { reportId: notedReport.id, note: 'Vamos.' },
    { now: filedAt + HOUR_MS },
  );
  await resolveReport(notedReport, filedAt + 9 * HOUR_MS);
  await resolveReport(await createReportAt(filedAt), filedAt + 3 * HOUR_MS);
  await createReportAt(filedAt);

  expect(await getStatistics()).toMatchObject({
    averageFirstResponseMs: 2 * HOUR_MS,
    averageResolutionMs: 6 * HOUR_MS,
  });
});

test("weights each day's average by its number of reports", async () => {
  for (const [ageDays, resolutionHours] of [
    [1, 1],
    [1, 1],
    [2, 4],
  ]) {
    const filedAt = NOW - ageDays * DAY_MS;
    await resolveReport(await createReportAt(filedAt), filedAt + resolutionHours * HOUR_MS);
  }
  expect(await getStatistics()).toMatchObject({ averageResolutionMs: 2 * HOUR_MS });
});

test('counts the answers to "¿Se resolvió?"', async () => {
  for (const isFixed of [true, true, false]) {
    const report = await createReportAt(NOW);
    await resolveReport(report, NOW);
    await callAsCitizen('answerReportResolution', { reportId: report.id, isFixed });
  }
  await resolveReport(await createReportAt(NOW), NOW);

  expect(await getStatistics()).toMatchObject({
    resolvedCount: 4,
    fixedCount: 2,
    notFixedCount: 1,
  });
});

test('has no count and no average when there are only drafts', async () => {
  await server.db.doc('reports/draft').set(buildDraft(fixture.citizen.uid));
  expect(await getStatistics()).toMatchObject({ reportCount: 0, averageFirstResponseMs: null });
});

test('counts a report once when recounts overlap', async () => {
  await createReportAt(NOW);
  await Promise.all([recountReports(), recountReports()]);
  expect(await getStatistics()).toMatchObject({ reportCount: 1 });
});

describe('a day that was already counted', () => {
  const FILED_AT = NOW - 2 * DAY_MS;

  let report;
  beforeEach(async () => {
    report = await createReportAt(FILED_AT);
  });

  test('gains a later first response', async () => {
    await recountReports();
    await callAsOperator('addReportNote', { reportId: report.id, note: 'Vamos.' }, { now: NOW });
    expect(await getStatistics()).toMatchObject({ averageFirstResponseMs: NOW - FILED_AT });
  });

  test('gains a later answer to "¿Se resolvió?"', async () => {
    await resolveReport(report, NOW);
    await recountReports();
    await callAsCitizen('answerReportResolution', { reportId: report.id, isFixed: true });
    expect(await getStatistics()).toMatchObject({ fixedCount: 1 });
  });

  test('counts a report as not fixed once it has a follow-up', async () => {
    await resolveReport(report, NOW);
    await recountReports();
    await createReport({}, { originalReportId: report.id, now: NOW });
    expect(await getStatistics()).toMatchObject({ notFixedCount: 1 });
  });
});
