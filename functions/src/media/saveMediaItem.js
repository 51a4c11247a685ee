import { readDocument } from '@mapire/domain/documents';
import {
  buildRevisionFields,
  CONTENT_MEDIA_AREA,
  requireValidVideoUrl,
  saveMediaItemSchema,
} from '@mapire/domain/media';
import { writeAuditRecord } from '../core/auditLog.js';
import { listReplacedUrls, removeReplacedMedia } from '../core/removeReplacedMedia.js';
import { requireRevision } from '../core/requireRevision.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { requireOwnMediaUrl } from '../providers/requireOwnMediaUrl.js';

/** Resolves to the media URLs that the item no longer uses. */
async function writeMediaItem(transaction, context) {
  const { requestId, mediaItemId, expectedRevision, isPublished, video, ...fields } = context.input;
  const itemRef = context.db.doc(`mediaItems/${mediaItemId}`);
  const savedItem = readDocument(await transaction.get(itemRef));

  requireRevision(savedItem, expectedRevision);
  requireValidVideoUrl(video, context.providers.mediaStore);
  if (fields.thumbUrl && fields.thumbUrl !== savedItem?.thumbUrl)
    requireOwnMediaUrl(context, fields.thumbUrl, CONTENT_MEDIA_AREA);

  const status = isPublished ? 'published' : 'draft';
  transaction.set(itemRef, {
    ...fields,
    ...buildRevisionFields(savedItem, isPublished, context.now),
    status,
    videoUrl: video.url,
    durationSeconds: video.durationSeconds,
    sizeBytes: video.sizeBytes,
  });
  writeAuditRecord(transaction, context, itemRef.path, { title: fields.title, status });
  const savedUrls = savedItem ? [savedItem.thumbUrl, savedItem.videoUrl] : [];
  return listReplacedUrls(savedUrls, [fields.thumbUrl, video.url]);
}

/** Creates or replaces a media item. */
export const saveMediaItem = {
  access: 'content_admin',
  schema: saveMediaItemSchema,
  async handler(context) {
    const replacedUrls = await runIdempotentTransaction(context, (transaction) =>
      writeMediaItem(transaction, context),
    );
    await removeReplacedMedia(context, CONTENT_MEDIA_AREA, replacedUrls);
  },
};
