import { readDocument } from '@mapire/domain/documents';
import {
  buildRevisionFields,
  CONTENT_MEDIA_AREA,
  requireStreamableUrl,
  saveMediaItemSchema,
} from '@mapire/domain/media';
import { writeAuditRecord } from '../core/auditLog.js';
import { requireRevision } from '../core/requireRevision.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { requireOwnMediaUrl } from '../providers/requireOwnMediaUrl.js';

/** Creates or replaces a media item. */
export const saveMediaItem = {
  access: 'content_admin',
  schema: saveMediaItemSchema,
  handler(context) {
    const { requestId, mediaItemId, expectedRevision, isPublished, video, ...fields } =
      context.input;
    const itemRef = context.db.doc(`mediaItems/${mediaItemId}`);
    const status = isPublished ? 'published' : 'draft';
    requireStreamableUrl(video.url, context.providers.mediaStore);

    return runIdempotentTransaction(context, async (transaction) => {
      const savedItem = readDocument(await transaction.get(itemRef));
      requireRevision(savedItem, { expectedRevision, refusalReason: 'content_changed' });
      if (fields.thumbUrl && fields.thumbUrl !== savedItem?.thumbUrl)
        requireOwnMediaUrl(context, fields.thumbUrl, CONTENT_MEDIA_AREA);

      transaction.set(itemRef, {
        ...fields,
        ...buildRevisionFields(savedItem, isPublished, context.now),
        status,
        videoUrl: video.url,
        durationSeconds: video.durationSeconds,
        sizeBytes: video.sizeBytes,
      });
      writeAuditRecord(transaction, context, itemRef.path, { title: fields.title, status });
    });
  },
};
