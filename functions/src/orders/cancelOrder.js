import { RefusalError } from '@mapire/domain/errors';
import { canCancelOrder, cancelOrderSchema } from '@mapire/domain/orders';
import { getOwnOrder } from './orderDocuments.js';
import { completeReversal, reverseOrder } from './reverseOrder.js';

/** Cancels the caller's order and returns what it took. A repeat changes nothing. */
export const cancelOrder = {
  // A suspended user can still settle an order.
  access: 'account',
  schema: cancelOrderSchema,
  async handler(context) {
    await context.db.runTransaction(async (transaction) => {
      const order = await getOwnOrder(transaction, context);
      if (order.status === 'cancelled') return;
      if (!canCancelOrder(order)) {
        throw new RefusalError('order_not_cancellable', `order ${order.id} is ${order.status}`);
      }
      await reverseOrder(transaction, context, order, {
        status: 'cancelled',
        cancelReason: 'user',
      });
    });

    await completeReversal(context, context.input.orderId);
  },
};
