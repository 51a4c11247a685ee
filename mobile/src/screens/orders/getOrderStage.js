import { getPaymentDeadline } from '@mapire/domain/orders';

/** Returns the order's status, or the finer stage of it that the buyer needs to tell apart. */
export function getOrderStage(order, now) {
  const { status, pendingPaymentId, fulfilment, cancelReason } = order;
  if (status === 'pending_payment') {
    if (pendingPaymentId) return 'confirming';
    return now < getPaymentDeadline(order) ? 'declined' : 'deadlinePassed';
  }
  if (status === 'dispatched' && fulfilment === 'pickup') return 'atStore';
  if (status === 'dispatched' && fulfilment === 'stadium') return 'dispatchedToSeat';
  return cancelReason === 'expired' ? 'expired' : status;
}
