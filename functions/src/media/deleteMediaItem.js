import { readDocument } from '@mapire/domain/documents';
import { CONTENT_MEDIA_AREA, deleteMediaItemSchema } from '@mapire/domain/media';
import { writeAuditRecord } from '../core/auditLog.js';
import { removeReplacedMedia } from '../core/removeReplacedMedia.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';

/** Deletes a media item and its uploaded files. */
export const deleteMediaItem = {
  access: 'content_admin',
  schema: deleteMediaItemSchema,
  async handler(context) {
    const itemRef = context.db.doc(`mediaItems/${context.input.mediaItemId}`);

    const mediaUrls = await runIdempotentTransaction(context, async (transaction) => {
      const item = readDocument(await transaction.get(itemRef));
      if (!item) return [];
      transaction.delete(itemRef);
      writeAuditRecord(transaction, context, itemRef.path, { title: item.title });
      return [item.thumbUrl, item.videoUrl];
    });
    await removeReplacedMedia(context, CONTENT_MEDIA_AREA, mediaUrls);
  },
};
