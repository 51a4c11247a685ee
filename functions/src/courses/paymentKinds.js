import { notifyLateDecline, notifyLateOutcome } from '../payments/paymentNotifications.js';
import { createEnrolment, getEnrolmentRef } from './courseDocuments.js';

async function enrolPayer(transaction, context, payment) {
  const { id: paymentId, userId, details } = payment;
  const enrolment = await transaction.get(getEnrolmentRef(context, userId, details.courseId));
  if (enrolment.exists) return { shouldRefund: true };
  createEnrolment(transaction, context, { userId, courseId: details.courseId, paymentId });
  return notifyLateOutcome(transaction, context, payment, {
    title: 'Pago confirmado',
    body: `Ya puedes empezar «${payment.subtitle}».`,
  });
}

export const COURSE_PAYMENT_KINDS = {
  course: { onApproved: enrolPayer, onDeclined: notifyLateDecline },
};
