import {
  calculateCashback,
  calculatePaidAmount,
  calculatePointsEarned,
} from '@mapire/domain/orders';
import { describeOrder } from './orderDocuments.js';

/**
 * Credits the cashback and points that a delivered order has earned and not yet received. Returns
 * the order's new credited totals, which the caller must store.
 */
export function creditRewards(wallet, order) {
  const cashbackCreditedUsdCents = calculateCashback(order.items, calculatePaidAmount(order));
  const pointsCredited = calculatePointsEarned(order.items);
  const amountUsdCents = cashbackCreditedUsdCents - order.cashbackCreditedUsdCents;
  const pointsDelta = pointsCredited - order.pointsCredited;

  if (amountUsdCents > 0 || pointsDelta > 0) {
    wallet.addEntry({
      ...describeOrder(order),
      id: `${order.id}_cashback_${order.payments.length}`,
      type: 'cashback',
      refId: order.id,
      title: amountUsdCents > 0 ? 'Cashback' : 'Puntos ganados',
      amountUsdCents,
      pointsDelta,
    });
  }
  return { cashbackCreditedUsdCents, pointsCredited };
}
