import { calculateWalletCredit } from '@mapire/domain/money';
import { buildRefundEntry, updatePayment } from './paymentDocuments.js';

/**
 * Marks an approved card payment as refunded, and records that the gateway must return
 * `refundVesCents`. It only writes. The caller lists the refund in the wallet, and calls
 * `advancePayment` after the commit.
 */
export function requestCardRefund(transaction, context, payment, refundVesCents) {
  const { id, method, status, amountVesCents } = payment;
  if (method !== 'card' || status !== 'approved') {
    throw new Error(`payment ${id} has method ${method} and status ${status}`);
  }
  if (!Number.isInteger(refundVesCents) || refundVesCents < 0 || refundVesCents > amountVesCents) {
    throw new RangeError(`refundVesCents ${refundVesCents} is not within 0..${amountVesCents}`);
  }
  updatePayment(transaction, context, payment, {
    status: 'refunded',
    refundVesCents,
    pendingStep: refundVesCents > 0 ? 'refund' : null,
  });
}

/** Marks a payment as refunded. The caller credits `refundUsdCents` to the wallet. */
export function markRefundedToWallet(transaction, context, payment, refundUsdCents) {
  updatePayment(transaction, context, payment, {
    status: 'refunded',
    refundUsdCents,
    pendingStep: null,
  });
}

/** Refunds the whole payment to `wallet` at the rate it was paid at, and returns the USD cents. */
export function refundToWallet(transaction, context, payment, wallet) {
  const refundUsdCents =
    payment.method === 'wallet'
      ? payment.amountUsdCents
      : calculateWalletCredit(payment.amountVesCents, payment.rateUsed);
  wallet.addEntry({
    ...buildRefundEntry(payment),
    amountUsdCents: refundUsdCents,
    equivalentVesCents: payment.amountVesCents,
  });
  markRefundedToWallet(transaction, context, payment, refundUsdCents);
  return refundUsdCents;
}
