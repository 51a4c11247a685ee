import { createNotification } from '../notifications/createNotification.js';

/** Writes the one notification of a payment's final outcome, and returns it as a step's effects. */
export function notifyPayer(transaction, context, { id, userId, deepLink }, { title, body }) {
  const notification = { id: `payment_${id}`, userId, group: 'payments', title, body, deepLink };
  createNotification(transaction, context, notification);
  return { notificationIds: [notification.id] };
}

/** An `onDeclined` hook. A decline within the paying request is on screen, and needs no push. */
export function notifyLateDecline(transaction, context, payment) {
  if (payment.createdAt === context.now.getTime()) return null;
  return notifyPayer(transaction, context, payment, {
    title: `${payment.title}: tarjeta rechazada`,
    body: 'Tu banco rechazó el pago y no te cobramos nada.',
  });
}
