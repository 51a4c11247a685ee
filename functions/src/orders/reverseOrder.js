import { readDocument, readDocuments } from '@mapire/domain/documents';
import { calculateRefund, isOrderDispatched } from '@mapire/domain/orders';
import { advancePayment } from '../payments/advancePayment.js';
import { getPaymentRef } from '../payments/paymentDocuments.js';
import { markRefundedToWallet, requestCardRefund } from '../payments/refunds.js';
import { openWallet } from '../wallet/wallet.js';
import { changeCodeUses } from './discountCodeUses.js';
import { describeOrder, getInstalmentRef, getOrderRef } from './orderDocuments.js';
import { recordStatusChange, sendStatusPush } from './orderStatus.js';
import { releaseStock } from './stock.js';

function refundPayments(transaction, context, payments, { cardRefunds, walletRefunds }) {
  const getPayment = (paymentId) => payments.find(({ id }) => id === paymentId);
  for (const { paymentId, vesCents } of cardRefunds) {
    requestCardRefund(transaction, context, getPayment(paymentId), vesCents);
  }
  for (const { paymentId, usdCents } of walletRefunds) {
    markRefundedToWallet(transaction, context, getPayment(paymentId), usdCents);
  }
}

function addRefundEntries(wallet, order, refund) {
  const entry = { ...describeOrder(order), type: 'refund', refId: order.id, title: 'Reembolso' };
  for (const { paymentId, vesCents } of refund.cardRefunds) {
    if (vesCents > 0)
      wallet.addEntry({ ...entry, id: `${paymentId}_refund`, cardVesCents: vesCents });
  }
  if (refund.walletUsdCents > 0 || refund.points > 0) {
    wallet.addEntry({
      ...entry,
      id: `${order.id}_refund`,
      amountUsdCents: refund.walletUsdCents,
      pointsDelta: refund.points,
    });
  }
  // Last, because the reversed points can come from those that were just returned.
  if (refund.reversedCashbackUsdCents > 0 || refund.reversedPoints > 0) {
    wallet.addEntry({
      ...entry,
      id: `${order.id}_cashback_reversal`,
      type: 'cashback',
      title: refund.reversedCashbackUsdCents > 0 ? 'Cashback anulado' : 'Puntos anulados',
      amountUsdCents: -refund.reversedCashbackUsdCents,
      pointsDelta: -refund.reversedPoints,
    });
  }
}

/**
 * Returns everything that `order` holds, and moves it to `changes.status`: "cancelled" or
 * "refunded". It reads before it writes. Call `completeReversal` after the commit.
 */
export async function reverseOrder(transaction, context, order, changes) {
  const [wallet, instalments, ...payments] = await Promise.all([
    openWallet(transaction, context, order.userId),
    transaction.get(getOrderRef(context, order.id).collection('instalments')).then(readDocuments),
    ...order.payments.map(({ id }) =>
      transaction.get(getPaymentRef(context, id)).then(readDocument),
    ),
  ]);
  const refund = calculateRefund(order, wallet);

  refundPayments(transaction, context, payments, refund);
  addRefundEntries(wallet, order, refund);
  changeCodeUses(transaction, context, order, -1);
  if (!isOrderDispatched(order)) releaseStock(transaction, context, order);
  for (const { index } of instalments) {
    transaction.update(getInstalmentRef(context, order.id, index), { status: 'cancelled' });
  }
  recordStatusChange(transaction, context, order, { ...changes, refund });
}

/**
 * Sends the card refunds and the push of a reversed order. It is safe to repeat, and
 * `reconcilePayments` and `sendPendingPushes` finish whatever it leaves.
 */
export async function completeReversal(context, orderId) {
  const { status, refund } = readDocument(await getOrderRef(context, orderId).get());
  await Promise.all([
    sendStatusPush(context, orderId, status),
    ...refund.cardRefunds.map(({ paymentId }) => advancePayment(context, paymentId)),
  ]);
}
