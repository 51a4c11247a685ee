import { deleteCourseSchema } from '@mapire/domain/courses';
import { RefusalError } from '@mapire/domain/errors';
import { CONTENT_MEDIA_AREA } from '@mapire/domain/media';
import { writeAuditRecord } from '../core/auditLog.js';
import { removeReplacedMedia } from '../core/removeReplacedMedia.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { getCourseRef, getCourseVideosRef } from './courseDocuments.js';
import { getCourseWithMedia } from './getCourseWithMedia.js';

/** Deletes a draft and its uploaded files. Any other course can have enrolments, so it stays. */
export const deleteCourse = {
  access: 'content_admin',
  schema: deleteCourseSchema,
  async handler(context) {
    const { courseId } = context.input;
    const courseRef = getCourseRef(context, courseId);

    const deletedUrls = await runIdempotentTransaction(context, async (transaction) => {
      const { course, mediaUrls } = await getCourseWithMedia(transaction, context);
      if (!course) return [];
      if (course.status !== 'draft')
        throw new RefusalError('course_was_published', `course ${courseId} is ${course.status}`);
      transaction.delete(courseRef);
      transaction.delete(getCourseVideosRef(context, courseId));
      writeAuditRecord(transaction, context, courseRef.path, { title: course.title });
      return mediaUrls;
    });
    await removeReplacedMedia(context, CONTENT_MEDIA_AREA, deletedUrls);
  },
};
