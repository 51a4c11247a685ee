import { listLaterStatuses } from './statuses.js';

/** The reports that one call of `updateReportStatuses` changes, in one transaction. */
export const MAX_BATCH_REPORT_COUNT = 50;

export function canMoveReport(report, status) {
  return listLaterStatuses(report.status).includes(status);
}

/** Returns one array of reports per `userId`. */
export function groupReportsByOwner(reports) {
  const reportsByUserId = new Map(reports.map(({ userId }) => [userId, []]));
  for (const report of reports) reportsByUserId.get(report.userId).push(report);
  return [...reportsByUserId.values()];
}

/**
 * Splits the IDs of `reports` into batches. A batch notifies each owner once, so one owner's
 * reports stay together unless they exceed MAX_BATCH_REPORT_COUNT.
 */
export function buildReportBatches(reports) {
  const batches = [];
  for (const ownerReports of groupReportsByOwner(reports)) {
    const remainingIds = ownerReports.map(({ id }) => id);
    while (remainingIds.length > 0) {
      const ids = remainingIds.splice(0, MAX_BATCH_REPORT_COUNT);
      const lastBatch = batches.at(-1);
      if (lastBatch && lastBatch.length + ids.length <= MAX_BATCH_REPORT_COUNT)
        lastBatch.push(...ids);
      else batches.push(ids);
    }
  }
  return batches;
}
