import { saveCourseSchema } from '@mapire/domain/courses';
import { RefusalError } from '@mapire/domain/errors';
import {
  buildRevisionFields,
  CONTENT_MEDIA_AREA,
  requireValidVideoUrl,
} from '@mapire/domain/media';
import { writeAuditRecord } from '../core/auditLog.js';
import { listReplacedUrls, removeReplacedMedia } from '../core/removeReplacedMedia.js';
import { requireRevision } from '../core/requireRevision.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { requireOwnMediaUrl } from '../providers/requireOwnMediaUrl.js';
import { getCourseRef, getCourseVideosRef } from './courseDocuments.js';
import { getCourseWithMedia } from './getCourseWithMedia.js';

// A draft is unreadable to citizens, so a course that can have enrolments never becomes one again.
function selectStatus(savedCourse, isPublished) {
  if (isPublished) return 'published';
  return savedCourse?.publishedAt ? 'archived' : 'draft';
}

function omitVideoUrl({ id, title, video }) {
  return { id, title, durationSeconds: video.durationSeconds, sizeBytes: video.sizeBytes };
}

/** Resolves to the media URLs that the course no longer uses. */
async function writeCourse(transaction, context) {
  const { requestId, courseId, expectedRevision, isPublished, lessons, ...fields } = context.input;
  const courseRef = getCourseRef(context, courseId);
  const { course: savedCourse, mediaUrls } = await getCourseWithMedia(transaction, context);

  requireRevision(savedCourse, expectedRevision);
  for (const { video } of lessons) requireValidVideoUrl(video, context.providers.mediaStore);
  if (fields.coverUrl && fields.coverUrl !== savedCourse?.coverUrl)
    requireOwnMediaUrl(context, fields.coverUrl, CONTENT_MEDIA_AREA);
  const status = selectStatus(savedCourse, isPublished);
  if (status === 'archived' && lessons.length === 0)
    throw new RefusalError('course_lessons_kept', `lessons of course ${courseId} is empty`);

  const urlsByLessonId = Object.fromEntries(lessons.map(({ id, video }) => [id, video.url]));
  transaction.set(courseRef, {
    ...fields,
    ...buildRevisionFields(savedCourse, isPublished, context.now),
    status,
    isFree: fields.priceUsdCents === 0,
    lessons: lessons.map(omitVideoUrl),
  });
  transaction.set(getCourseVideosRef(context, courseId), { urlsByLessonId });
  writeAuditRecord(transaction, context, courseRef.path, {
    title: fields.title,
    priceUsdCents: fields.priceUsdCents,
    status,
  });
  return listReplacedUrls(mediaUrls, [fields.coverUrl, ...Object.values(urlsByLessonId)]);
}

/** Creates or replaces a course with its ordered lessons. */
export const saveCourse = {
  access: 'content_admin',
  schema: saveCourseSchema,
  async handler(context) {
    const replacedUrls = await runIdempotentTransaction(context, (transaction) =>
      writeCourse(transaction, context),
    );
    await removeReplacedMedia(context, CONTENT_MEDIA_AREA, replacedUrls);
  },
};
