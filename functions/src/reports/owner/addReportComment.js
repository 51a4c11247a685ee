import { RefusalError } from '@mapire/domain/errors';
import { addReportCommentSchema, getCommentRefusalReason } from '@mapire/domain/reports';
import { HOUR_MS } from '@mapire/domain/time';
import { runIdempotentTransaction } from '../../core/runIdempotentTransaction.js';
import { getOwnReport } from '../reportDocuments.js';
import { appendReportEvents } from '../reportEvents.js';

export const addReportComment = {
  access: 'citizen',
  schema: addReportCommentSchema,
  rateLimit: { maxCount: 60, windowMs: HOUR_MS },
  handler(context) {
    const { note, requestId } = context.input;
    return runIdempotentTransaction(context, async (transaction) => {
      const report = await getOwnReport(transaction, context);
      const refusalReason = getCommentRefusalReason(report);
      if (refusalReason) {
        throw new RefusalError(
          refusalReason,
          `report ${report.id} in status ${report.status} accepts no comment`,
        );
      }
      // requestId lets the app match the event to its queued copy.
      const event = { kind: 'comment', status: report.status, actor: 'user', note, requestId };
      appendReportEvents(transaction, context, report, [event], { hasOwnerReply: true });
    });
  },
};
