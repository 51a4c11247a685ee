import { deleteMediaItemSchema } from '@mapire/domain/media';
import { writeAuditRecord } from '../core/auditLog.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';

export const deleteMediaItem = {
  access: 'content_admin',
  schema: deleteMediaItemSchema,
  handler(context) {
    const itemRef = context.db.doc(`mediaItems/${context.input.mediaItemId}`);
    return runIdempotentTransaction(context, async (transaction) => {
      const item = await transaction.get(itemRef);
      if (!item.exists) return;
      transaction.delete(itemRef);
      writeAuditRecord(transaction, context, itemRef.path, { title: item.get('title') });
    });
  },
};
