import { buildReportBatches } from './bulkStatusChange.js';

function buildReports(count, getUserId) {
  return Array.from({ length: count }, (_, index) => ({ id: index, userId: getUserId(index) }));
}

const listBatchSizes = (reports) => buildReportBatches(reports).map(({ length }) => length);

test('fills each batch with 50 reports', () => {
  expect(listBatchSizes(buildReports(120, (index) => index))).toEqual([50, 50, 20]);
});

test('puts every report in exactly one batch', () => {
  const reports = buildReports(1000, (index) => index % 333);
  const ids = buildReportBatches(reports).flat();
  expect(ids.sort((first, second) => first - second)).toEqual(reports.map(({ id }) => id));
});

test("keeps an owner's reports in one batch however far apart they are listed", () => {
  const [firstBatch] = buildReportBatches(buildReports(120, (index) => index % 119));
  expect(firstBatch).toEqual(expect.arrayContaining([0, 119]));
});

test('splits the reports of an owner who has more than a batch holds', () => {
  expect(listBatchSizes(buildReports(70, () => 'owner'))).toEqual([50, 20]);
});
