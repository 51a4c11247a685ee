import { RefusalError } from '@mapire/domain/errors';
import { getStatusPath, updateReportStatusSchema } from '@mapire/domain/reports';
import { writeAuditRecord } from '../core/auditLog.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { getReportForOperator } from './reportDocuments.js';
import { recordStatusChange, sendStatusPush } from './reportEvents.js';

/** Moves a report to a later status, unless it has left the status that the operator saw. */
export const updateReportStatus = {
  access: 'operator',
  schema: updateReportStatusSchema,
  async handler(context) {
    const { reportId, expectedStatus, status, note } = context.input;

    await runIdempotentTransaction(context, async (transaction) => {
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
      writeAuditRecord(transaction, context, `reports/${reportId}`, {
        fromStatus: report.status,
        toStatus: status,
      });
    });

    await sendStatusPush(context, reportId, status);
  },
};
