import { MINUTE_MS } from '../time/index.js';

export const ORDER_STATUSES = {
  pending_payment: { label: 'Por pagar', tone: 'warning' },
  paid: { label: 'Pagado', tone: 'info' },
  preparing: { label: 'Preparando', tone: 'orange' },
  dispatched: { label: 'En camino', tone: 'primary' },
  delivered: { label: 'Entregado', tone: 'success' },
  cancelled: { label: 'Cancelado', tone: 'neutral' },
  refunded: { label: 'Reembolsado', tone: 'neutral' },
};

/** The chain of an order that reaches its buyer. */
export const ORDER_PROGRESS_STEPS = ['paid', 'preparing', 'dispatched', 'delivered'];

export const OPEN_ORDER_STATUSES = ['pending_payment', 'paid', 'preparing', 'dispatched'];

export const PAYMENT_WINDOW_MS = 30 * MINUTE_MS;

/** Returns the `{ label, tone }` of an order's status. */
export function getOrderStatusBadge({ status, fulfilment, pendingPaymentId }) {
  const badge = ORDER_STATUSES[status];
  if (status === 'pending_payment' && pendingPaymentId) return { ...badge, label: 'Confirmando' };
  if (status === 'dispatched' && fulfilment === 'pickup') return { ...badge, label: 'En tienda' };
  return badge;
}

/** Returns the statuses that staff can move an order to, in chain order. */
export function listLaterOrderStatuses(status) {
  const stepIndex = ORDER_PROGRESS_STEPS.indexOf(status);
  return stepIndex === -1 ? [] : ORDER_PROGRESS_STEPS.slice(stepIndex + 1);
}

export function canCancelOrder({ status }) {
  return status === 'pending_payment' || status === 'paid';
}

export function canRefundOrder({ status }) {
  return listLaterOrderStatuses('paid').includes(status);
}

/** Returns whether the order's payments have been returned. */
export function isOrderReversed({ status }) {
  return status === 'cancelled' || status === 'refunded';
}

/** Returns whether the amount due at purchase has been paid and not returned. */
export function isOrderPaid({ status }) {
  return ORDER_PROGRESS_STEPS.includes(status);
}

export function isOrderDispatched({ status }) {
  return status === 'dispatched' || status === 'delivered';
}

/** Returns the time, in epoch milliseconds, from which an unpaid order can no longer be paid. */
export function getPaymentDeadline({ createdAt }) {
  return createdAt + PAYMENT_WINDOW_MS;
}
