import { removeOutageNoticeSchema } from '@mapire/domain/outages';
import { writeAuditRecord } from '../../core/auditLog.js';
import { runIdempotentTransaction } from '../../core/runIdempotentTransaction.js';
import { getOutageNoticeRef } from './outageDocuments.js';

export const removeOutageNotice = {
  access: 'operator',
  schema: removeOutageNoticeSchema,
  handler(context) {
    const noticeRef = getOutageNoticeRef(context, context.input.outageId);
    return runIdempotentTransaction(context, async (transaction) => {
      const notice = await transaction.get(noticeRef);
      if (!notice.exists) return;
      transaction.delete(noticeRef);
      writeAuditRecord(transaction, context, noticeRef.path, { text: notice.get('text') });
    });
  },
};
