import { RefusalError } from '@mapire/domain/errors';
import { buildPaymentLink } from '@mapire/domain/payments';
import { requireProvider } from '../providers/requireProvider.js';
import { openWallet } from '../wallet/wallet.js';
import { buildChargeEntry } from './paymentDocuments.js';

/** Refuses unless the user confirmed `actualCents`. `name` identifies the amount in the error. */
export function requireConfirmedAmount({ now }, name, confirmedCents, actualCents) {
  if (confirmedCents === actualCents) return;
  throw new RefusalError(
    'price_changed',
    `the confirmed ${name} ${confirmedCents} differs from ${actualCents}`,
    // A phone whose date is wrong selects another day's rate, and corrects itself with this.
    { serverTime: now.getTime() },
  );
}

async function debitWallet(transaction, context, payment) {
  const wallet = await openWallet(transaction, context, payment.userId);
  wallet.addEntry({
    ...buildChargeEntry(context, payment),
    amountUsdCents: -payment.amountUsdCents,
    equivalentVesCents: payment.amountVesCents,
  });
}

/**
 * Creates the caller's pending payment and resolves to its ID. Both amounts are the server's own:
 * a card pays `amountVesCents`, and the wallet pays `amountUsdCents`. A wallet payment reads the
 * wallet and debits it here, so call this before the transaction's first write.
 *
 * `title`, `subtitle` and `deepLink` describe the payment among the wallet's transactions.
 */
export async function createPayment(transaction, context, { paymentChoice, ...fields }) {
  const { db, caller, now } = context;
  const paymentRef = db.collection('payments').doc();
  const { method, card = null, shouldSaveCard = false } = paymentChoice;
  const payment = {
    orderId: null,
    details: {},
    deepLink: buildPaymentLink(paymentRef.id),
    ...fields,
    userId: caller.uid,
    method,
    card,
    shouldSaveCard,
    status: 'pending',
    pendingStep: 'charge',
    providerRef: null,
    createdAt: now,
    updatedAt: now,
  };

  const amountName = method === 'card' ? 'amountVesCents' : 'amountUsdCents';
  requireConfirmedAmount(context, amountName, paymentChoice[amountName], payment[amountName]);
  if (method === 'card') requireProvider(context, 'paymentGateway');
  else await debitWallet(transaction, context, { ...payment, id: paymentRef.id });

  transaction.create(paymentRef, payment);
  return paymentRef.id;
}
