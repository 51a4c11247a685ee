import {
  buildInstalmentSchedule,
  buildOrderLink,
  formatOrderTitle,
  getInstalmentOverdueTime,
  getInstalmentReminderTime,
  OPEN_ORDER_STATUSES,
} from '@mapire/domain/orders';
import { createNotification } from '../notifications/createNotification.js';
import { sendPush } from '../notifications/sendPush.js';
import { getInstalmentRef, updateOrder } from './orderDocuments.js';

const PUSH_BODIES_BY_STATUS = {
  paid: 'Pago aprobado. Te avisamos cuando empiecen a prepararlo.',
  preparing: 'Ya están preparando tu pedido.',
  delivered: 'Tu pedido fue entregado. ¡Que lo disfrutes!',
  cancelled: 'Tu pedido quedó cancelado.',
  refunded: 'Te reembolsamos este pedido.',
};

const DISPATCH_PUSH_BODIES_BY_FULFILMENT = {
  delivery: 'Tu pedido va en camino.',
  pickup: 'Tu pedido te espera en la tienda.',
  stadium: 'Tu pedido va camino a tu asiento.',
};

// An order reaches each status once, so the pair identifies the notification.
function buildNotificationId(orderId, status) {
  return `${orderId}_${status}`;
}

/**
 * Moves `order` to `changes.status`, and returns the ID of the notification that it writes. Its
 * push must be sent after the commit.
 */
export function recordStatusChange(transaction, context, order, changes) {
  const { status } = changes;
  updateOrder(transaction, context, order, {
    ...changes,
    isOpen: OPEN_ORDER_STATUSES.includes(status),
    [`statusTimes.${status}`]: context.now,
  });

  const notificationId = buildNotificationId(order.id, status);
  createNotification(transaction, context, {
    id: notificationId,
    userId: order.userId,
    group: 'orders',
    title: formatOrderTitle(order),
    body:
      status === 'dispatched'
        ? DISPATCH_PUSH_BODIES_BY_FULFILMENT[order.fulfilment]
        : PUSH_BODIES_BY_STATUS[status],
    deepLink: buildOrderLink(order.id),
  });
  return notificationId;
}

export function sendStatusPush(context, orderId, status) {
  return sendPush(context, buildNotificationId(orderId, status));
}

function createInstalments(transaction, context, order) {
  for (const instalment of buildInstalmentSchedule({ ...order, paidAt: context.now })) {
    transaction.create(getInstalmentRef(context, order.id, instalment.index), {
      ...instalment,
      userId: order.userId,
      orderId: order.id,
      orderNumber: order.number,
      instalmentCount: order.instalmentCount,
      status: 'due',
      remindAt: new Date(getInstalmentReminderTime(instalment)),
      overdueAt: new Date(getInstalmentOverdueTime(instalment)),
      paidAt: null,
    });
  }
}

/** Like `recordStatusChange` to "paid". The instalments start here, from the date of payment. */
export function markOrderPaid(transaction, context, order, changes) {
  if (order.financed) createInstalments(transaction, context, order);
  return recordStatusChange(transaction, context, order, { ...changes, status: 'paid' });
}
