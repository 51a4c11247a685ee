import { repriceOrder } from '@mapire/domain/orders';
import { createPayment } from '../payments/createPayment.js';
import { describeOrder, updateOrder } from './orderDocuments.js';

/**
 * Creates the pending payment of the card's share of `order`, and freezes `usdToVes` on the order.
 * It only writes. Returns `{ orderId, paymentId }`.
 */
export async function startCardPayment(transaction, context, order, usdToVes) {
  const { totalVesCents, cardUsdCents, cardVesCents } = repriceOrder(order, usdToVes);
  const paymentId = await createPayment(transaction, context, {
    ...describeOrder(order),
    kind: 'order',
    title: 'Compra',
    orderId: order.id,
    paymentChoice: context.input.paymentChoice,
    amountUsdCents: cardUsdCents,
    amountVesCents: cardVesCents,
    rateUsed: usdToVes,
  });
  updateOrder(transaction, context, order, {
    pendingPaymentId: paymentId,
    declineReason: null,
    rateUsed: usdToVes,
    totalVesCents,
    cardVesCents,
  });
  return { orderId: order.id, paymentId };
}
