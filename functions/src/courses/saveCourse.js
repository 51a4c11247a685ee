import { saveCourseSchema } from '@mapire/domain/courses';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import {
  buildRevisionFields,
  CONTENT_MEDIA_AREA,
  requireStreamableUrl,
} from '@mapire/domain/media';
import { writeAuditRecord } from '../core/auditLog.js';
import { requireRevision } from '../core/requireRevision.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { requireOwnMediaUrl } from '../providers/requireOwnMediaUrl.js';
import { getCourseRef, getCourseVideosRef } from './courseDocuments.js';

// A draft is unreadable to citizens, so a course that can have enrolments never becomes one again.
function selectStatus(savedCourse, isPublished) {
  if (isPublished) return 'published';
  return savedCourse?.publishedAt ? 'archived' : 'draft';
}

function omitVideoUrl({ id, title, video }) {
  return { id, title, durationSeconds: video.durationSeconds, sizeBytes: video.sizeBytes };
}

/** Creates or replaces a course with its ordered lessons. */
export const saveCourse = {
  access: 'content_admin',
  schema: saveCourseSchema,
  handler(context) {
    const { requestId, courseId, expectedRevision, isPublished, lessons, ...fields } =
      context.input;
    const courseRef = getCourseRef(context, courseId);
    for (const { video } of lessons) requireStreamableUrl(video.url, context.providers.mediaStore);

    return runIdempotentTransaction(context, async (transaction) => {
      const savedCourse = readDocument(await transaction.get(courseRef));
      requireRevision(savedCourse, { expectedRevision, refusalReason: 'content_changed' });
      if (fields.coverUrl && fields.coverUrl !== savedCourse?.coverUrl)
        requireOwnMediaUrl(context, fields.coverUrl, CONTENT_MEDIA_AREA);
      const status = selectStatus(savedCourse, isPublished);
      if (status === 'archived' && lessons.length === 0)
        throw new RefusalError('course_lessons_kept', `lessons of course ${courseId} is empty`);

      transaction.set(courseRef, {
        ...fields,
        ...buildRevisionFields(savedCourse, isPublished, context.now),
        status,
        isFree: fields.priceUsdCents === 0,
        lessons: lessons.map(omitVideoUrl),
      });
      transaction.set(getCourseVideosRef(context, courseId), {
        urlsByLessonId: Object.fromEntries(lessons.map(({ id, video }) => [id, video.url])),
      });
      writeAuditRecord(transaction, context, courseRef.path, {
        title: fields.title,
        priceUsdCents: fields.priceUsdCents,
        status,
      });
    });
  },
};
