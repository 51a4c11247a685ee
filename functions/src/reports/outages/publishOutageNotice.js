import { readDocuments } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { publishOutageNoticeSchema } from '@mapire/domain/outages';
import { writeAuditRecord } from '../../core/auditLog.js';
import { runIdempotentTransaction } from '../../core/runIdempotentTransaction.js';
import { buildOldestReportQuery, getOutageNoticeRef } from './outageDocuments.js';

/** Replaces the public notice of an outage that has open reports. */
export const publishOutageNotice = {
  access: 'operator',
  schema: publishOutageNoticeSchema,
  handler(context) {
    const { outageId, text } = context.input;
    const noticeRef = getOutageNoticeRef(context, outageId);

    return runIdempotentTransaction(context, async (transaction) => {
      const [report] = readDocuments(
        await transaction.get(buildOldestReportQuery(context, outageId)),
      );
      if (!report)
        throw new RefusalError('outage_ended', `outageId ${outageId} has no open report`);

      const { category, subcategory, problemType, parishId } = report;
      transaction.set(noticeRef, {
        category,
        subcategory,
        problemType,
        parishId,
        text,
        publishedAt: context.now,
      });
      writeAuditRecord(transaction, context, noticeRef.path, { text });
    });
  },
};
