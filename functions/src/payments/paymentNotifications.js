import { createNotification } from '../notifications/createNotification.js';

/** Writes the one notification of a payment's final outcome, and returns it as a step's effects. */
export function notifyPayer(transaction, context, { id, userId, deepLink }, { title, body }) {
  const notification = { id: `payment_${id}`, userId, group: 'payments', title, body, deepLink };
  createNotification(transaction, context, notification);
  return { notificationIds: [notification.id] };
}

/** Like `notifyPayer`, except within the request that created the payment: its reply is on screen. */
export function notifyLateOutcome(transaction, context, payment, message) {
  const isPayingRequest = payment.createdAt === context.now.getTime();
  return isPayingRequest ? null : notifyPayer(transaction, context, payment, message);
}

/** An `onDeclined` hook. */
export function notifyLateDecline(transaction, context, payment) {
  return notifyLateOutcome(transaction, context, payment, {
    title: `${payment.title}: tarjeta rechazada`,
    body: 'Tu banco rechazó el pago y no te cobramos nada.',
  });
}
