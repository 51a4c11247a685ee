import { RefusalError } from '@mapire/domain/errors';
import { idSchema } from '@mapire/domain/schemas';
import { z } from 'zod';
import { writeAuditRecord } from '../core/auditLog.js';

// A document that is no longer open keeps its status, so a repeated call changes nothing.
function closeOpenDocument(context, documentPath, status) {
  const documentRef = context.db.doc(documentPath);
  return context.db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(documentRef);
    if (!snapshot.exists) {
      throw new RefusalError('review_item_not_found', `${documentPath} does not exist`);
    }
    if (snapshot.get('status') !== 'open') return;
    transaction.update(documentRef, { status, reviewedAt: context.now });
    writeAuditRecord(transaction, context, documentPath);
  });
}

export const markFeedbackReviewed = {
  access: 'admin',
  schema: z.object({ feedbackId: idSchema }),
  handler: (context) =>
    closeOpenDocument(context, `feedback/${context.input.feedbackId}`, 'reviewed'),
};

export const dismissAbuseReport = {
  access: 'admin',
  schema: z.object({ abuseReportId: idSchema }),
  handler: (context) =>
    closeOpenDocument(context, `abuseReports/${context.input.abuseReportId}`, 'dismissed'),
};
