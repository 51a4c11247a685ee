import { RefusalError } from '@mapire/domain/errors';
import { getPaymentDeadline, payOrderSchema } from '@mapire/domain/orders';
import { runPaymentRequest } from '../payments/runPaymentRequest.js';
import { requireCurrentRate } from '../rates/currentRate.js';
import { getOwnOrder, requireNoPendingPayment } from './orderDocuments.js';
import { startCardPayment } from './startCardPayment.js';

function requirePayableOrder(order, now) {
  if (order.status !== 'pending_payment') {
    throw new RefusalError('order_not_payable', `order ${order.id} is ${order.status}`);
  }
  requireNoPendingPayment(order);
  if (now >= getPaymentDeadline(order)) {
    throw new RefusalError('order_expired', `the payment deadline of order ${order.id} has passed`);
  }
}

/** Tries another card on a declined order, at the current rate. */
export const payOrder = {
  access: 'citizen',
  schema: payOrderSchema,
  handler: (context) =>
    runPaymentRequest(context, async (transaction) => {
      const [order, usdToVes] = await Promise.all([
        getOwnOrder(transaction, context),
        requireCurrentRate(context),
      ]);
      requirePayableOrder(order, context.now);
      return startCardPayment(transaction, context, order, usdToVes);
    }),
};
