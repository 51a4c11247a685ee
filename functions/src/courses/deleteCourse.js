import { deleteCourseSchema } from '@mapire/domain/courses';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { writeAuditRecord } from '../core/auditLog.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { getCourseRef, getCourseVideosRef } from './courseDocuments.js';

/** Deletes a draft. Any other course can have enrolments, so it can only be archived. */
export const deleteCourse = {
  access: 'content_admin',
  schema: deleteCourseSchema,
  handler(context) {
    const { courseId } = context.input;
    const courseRef = getCourseRef(context, courseId);

    return runIdempotentTransaction(context, async (transaction) => {
      const course = readDocument(await transaction.get(courseRef));
      if (!course) return;
      if (course.status !== 'draft')
        throw new RefusalError('course_was_published', `course ${courseId} is ${course.status}`);
      transaction.delete(courseRef);
      transaction.delete(getCourseVideosRef(context, courseId));
      writeAuditRecord(transaction, context, courseRef.path, { title: course.title });
    });
  },
};
