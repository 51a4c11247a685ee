import { PAYMENT_WINDOW_MS } from '@mapire/domain/orders';
import { forEachDocument } from '../core/forEachDocument.js';
import { findOrder } from './orderDocuments.js';
import { completeReversal, reverseOrder } from './reverseOrder.js';

async function cancelExpiredOrder(context, orderId) {
  const isCancelled = await context.db.runTransaction(async (transaction) => {
    const order = await findOrder(transaction, context, orderId);
    // A pending payment may already have charged the card.
    if (order.status !== 'pending_payment' || order.pendingPaymentId) return false;
    await reverseOrder(transaction, context, order, {
      status: 'cancelled',
      cancelReason: 'expired',
    });
    return true;
  });
  if (isCancelled) await completeReversal(context, orderId);
}

export const cancelExpiredOrders = {
  schedule: 'every 30 minutes',
  async handler(context) {
    const expiredOrders = context.db
      .collection('orders')
      .where('status', '==', 'pending_payment')
      .where('createdAt', '<=', new Date(context.now - PAYMENT_WINDOW_MS));
    await forEachDocument(expiredOrders, ({ id }) => cancelExpiredOrder(context, id));
  },
};
