import { readDocument } from '@mapire/domain/documents';
import {
  canMoveReport,
  getStatusPath,
  groupReportsByOwner,
  isReportOpen,
  updateReportStatusesSchema,
} from '@mapire/domain/reports';
import { writeAuditRecord } from '../../core/auditLog.js';
import { runIdempotentTransaction } from '../../core/runIdempotentTransaction.js';
import { recountSmallOutages } from '../counts/outageCounts.js';
import { getReportRef } from '../reportDocuments.js';
import { recordStatusChange } from '../reportEvents.js';
import { createStatusNotification, sendStatusPush } from '../reportNotifications.js';

async function moveReports(transaction, context) {
  const { reportIds, status, note } = context.input;
  const reportRefs = [...new Set(reportIds)].map((reportId) => getReportRef(context, reportId));
  const reports = (await transaction.getAll(...reportRefs))
    .map(readDocument)
    .filter((report) => report && canMoveReport(report, status));
  const ownerGroups = groupReportsByOwner(reports);

  for (const report of reports) {
    const statusPath = getStatusPath(report.status, status);
    recordStatusChange(transaction, context, report, { statusPath, actor: 'operator', note });
  }
  for (const ownerReports of ownerGroups) {
    createStatusNotification(transaction, context, ownerReports, status);
  }
  if (reports.length > 0) {
    writeAuditRecord(transaction, context, 'reports', {
      toStatus: status,
      numbers: reports.map(({ number }) => number),
    });
  }

  return {
    changedCount: reports.length,
    notifiedReportIds: ownerGroups.map(([report]) => report.id),
    outageIds: reports.map(({ outageId }) => outageId),
  };
}

/**
 * Moves one batch of `buildReportBatches` to `status` and notifies each owner once. A report that
 * has reached or passed `status` is skipped, so a batch can be sent again.
 */
export const updateReportStatuses = {
  access: 'operator',
  schema: updateReportStatusesSchema,
  async handler(context) {
    const { status } = context.input;
    const { changedCount, notifiedReportIds, outageIds } = await runIdempotentTransaction(
      context,
      (transaction) => moveReports(transaction, context),
    );

    await Promise.all([
      ...notifiedReportIds.map((reportId) => sendStatusPush(context, reportId, status)),
      !isReportOpen(status) && recountSmallOutages(context, outageIds),
    ]);
    return { changedCount };
  },
};
