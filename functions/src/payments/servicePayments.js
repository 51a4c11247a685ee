import { readDocuments } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { calculateWalletDebit } from '@mapire/domain/money';
import { createPayment } from './createPayment.js';

// Top-ups and bills. Of the payments that share `details.lockKey`, one at a time can be unfinished.

/** Resolves to the latest payment under `lockKey`, or null. Refuses while it is unfinished. */
export async function requireNoPendingPayment({ db }, lockKey, transaction) {
  const query = db
    .collection('payments')
    .where('details.lockKey', '==', lockKey)
    .orderBy('details.sequenceNumber', 'desc')
    .limit(1);
  const [payment = null] = readDocuments(await (transaction?.get(query) ?? query.get()));
  if (payment?.pendingStep) {
    throw new RefusalError('payment_pending', `a payment awaits its step ${payment.pendingStep}`);
  }
  return payment;
}

/** Creates a payment of `amountVesCents` at `usdToVes`, as the successor of `previousPayment`. */
export function createServicePayment(
  transaction,
  context,
  { previousPayment, usdToVes, ...fields },
) {
  const sequenceNumber = (previousPayment?.details.sequenceNumber ?? 0) + 1;
  return createPayment(transaction, context, {
    ...fields,
    details: { ...fields.details, sequenceNumber },
    amountUsdCents: calculateWalletDebit(fields.amountVesCents, usdToVes),
    rateUsed: usdToVes,
  });
}
