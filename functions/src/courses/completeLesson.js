import { calculateCourseProgress, completeLessonSchema } from '@mapire/domain/courses';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { buildCertificate } from './buildCertificate.js';
import { getCourseAndEnrolment, getEnrolmentRef } from './courseDocuments.js';

/**
 * Records a completed lesson, issues the certificate once every lesson is complete, and returns
 * the enrolment. A repeat also issues it when the lessons that were pending have been removed.
 */
export const completeLesson = {
  access: 'citizen',
  schema: completeLessonSchema,
  async handler(context) {
    const { db, caller, input, now } = context;
    const { courseId, lessonId } = input;

    await db.runTransaction(async (transaction) => {
      const { course, enrolment, enrolmentRef } = await getCourseAndEnrolment(transaction, context);
      if (!enrolment)
        throw new RefusalError('enrolment_required', `user ${caller.uid} is not in ${courseId}`);
      if (!course.lessons.some(({ id }) => id === lessonId))
        throw new RefusalError('lesson_not_found', `lessonId ${lessonId} is not in ${courseId}`);

      const completedLessonIds = [...new Set([...enrolment.completedLessonIds, lessonId])];
      const changes = { completedLessonIds, updatedAt: now };
      const { isComplete } = calculateCourseProgress(course.lessons, completedLessonIds);
      if (isComplete && !enrolment.certificate) {
        changes.status = 'completed';
        changes.certificate = buildCertificate(caller.profile, course, now);
      }
      transaction.update(enrolmentRef, changes);
    });

    return readDocument(await getEnrolmentRef(context, caller.uid, courseId).get());
  },
};
