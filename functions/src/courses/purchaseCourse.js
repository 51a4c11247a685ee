import { buildCourseLink, purchaseCourseSchema } from '@mapire/domain/courses';
import { RefusalError } from '@mapire/domain/errors';
import { convertUsdToVes } from '@mapire/domain/money';
import { createPayment } from '../payments/createPayment.js';
import { runPaymentRequest } from '../payments/runPaymentRequest.js';
import { requireCurrentRate } from '../rates/currentRate.js';
import { getCourseAndEnrolment, requirePublishedCourse } from './courseDocuments.js';

async function hasPendingPayment(transaction, { db, caller, input }) {
  const pendingPayments = db
    .collection('payments')
    .where('userId', '==', caller.uid)
    .where('details.courseId', '==', input.courseId)
    .where('status', '==', 'pending');
  return !(await transaction.get(pendingPayments.limit(1))).empty;
}

async function getPurchasableCourse(transaction, context) {
  const { courseId } = context.input;
  const [{ course, enrolment }, isPaymentPending] = await Promise.all([
    getCourseAndEnrolment(transaction, context),
    hasPendingPayment(transaction, context),
  ]);
  if (enrolment)
    throw new RefusalError('course_already_enrolled', `enrolment ${enrolment.id} exists`);
  if (isPaymentPending)
    throw new RefusalError('payment_pending', `a payment for course ${courseId} is pending`);
  requirePublishedCourse(course, courseId);
  if (course.isFree) throw new RefusalError('course_is_free', `course ${courseId} is free`);
  return course;
}

/** Pays for a course. The enrolment is created when the payment is approved: see paymentKinds.js. */
export const purchaseCourse = {
  access: 'citizen',
  schema: purchaseCourseSchema,
  handler(context) {
    return runPaymentRequest(context, async (transaction) => {
      const [course, usdToVes] = await Promise.all([
        getPurchasableCourse(transaction, context),
        requireCurrentRate(context),
      ]);
      const paymentId = await createPayment(transaction, context, {
        kind: 'course',
        paymentChoice: context.input.paymentChoice,
        amountUsdCents: course.priceUsdCents,
        amountVesCents: convertUsdToVes(course.priceUsdCents, usdToVes),
        rateUsed: usdToVes,
        details: { courseId: course.id },
        title: 'Curso',
        subtitle: course.title,
        deepLink: buildCourseLink(course.id),
      });
      return { paymentId };
    });
  },
};
