import { RefusalError } from '@mapire/domain/errors';
import { getStatusPath, isReportOpen, updateReportStatusSchema } from '@mapire/domain/reports';
import { writeAuditRecord } from '../../core/auditLog.js';
import { runIdempotentTransaction } from '../../core/runIdempotentTransaction.js';
import { recountSmallOutages } from '../counts/outageCounts.js';
import { getReportForOperator } from '../reportDocuments.js';
import { recordStatusChange } from '../reportEvents.js';
import { createStatusNotification, sendStatusPush } from '../reportNotifications.js';

/** Moves a report to a later status, unless it has left the status that the operator saw. */
export const updateReportStatus = {
  access: 'operator',
  schema: updateReportStatusSchema,
  async handler(context) {
    const { reportId, expectedStatus, status, note } = context.input;

    const { outageId } = await runIdempotentTransaction(context, async (transaction) => {
      const report = await getReportForOperator(transaction, context);
      if (report.status !== expectedStatus) {
        throw new RefusalError(
          'report_changed',
          `expectedStatus is ${expectedStatus} but the report is ${report.status}`,
          { currentStatus: report.status },
        );
      }
      const statusPath = getStatusPath(report.status, status);
      if (statusPath.length === 0) {
        throw new RefusalError(
          'status_transition_invalid',
          `status ${status} cannot follow ${report.status}`,
        );
      }
      recordStatusChange(transaction, context, report, { statusPath, actor: 'operator', note });
      createStatusNotification(transaction, context, [report], status);
      writeAuditRecord(transaction, context, `reports/${reportId}`, {
        number: report.number,
        fromStatus: report.status,
        toStatus: status,
      });
      return { outageId: report.outageId };
    });

    await Promise.all([
      sendStatusPush(context, reportId, status),
      !isReportOpen(status) && recountSmallOutages(context, [outageId]),
    ]);
  },
};
