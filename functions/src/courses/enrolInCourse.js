import { enrolInCourseSchema } from '@mapire/domain/courses';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import {
  createEnrolment,
  getCourseAndEnrolment,
  getEnrolmentRef,
  requirePublishedCourse,
} from './courseDocuments.js';

/** Enrols the caller in a free course and returns the enrolment. A repeat changes nothing. */
export const enrolInCourse = {
  access: 'citizen',
  schema: enrolInCourseSchema,
  async handler(context) {
    const { courseId } = context.input;
    const userId = context.caller.uid;

    await context.db.runTransaction(async (transaction) => {
      const { course, enrolment } = await getCourseAndEnrolment(transaction, context);
      if (enrolment) return;
      requirePublishedCourse(course, courseId);
      if (!course.isFree) {
        throw new RefusalError(
          'course_payment_required',
          `course ${courseId} has priceUsdCents ${course.priceUsdCents}`,
        );
      }
      createEnrolment(transaction, context, { userId, courseId, paymentId: null });
    });

    return readDocument(await getEnrolmentRef(context, userId, courseId).get());
  },
};
