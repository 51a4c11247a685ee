import { requireProvider } from '../../providers/requireProvider.js';
import { addCardEntry, openWallet } from '../../wallet/wallet.js';
import { buildChargeEntry, buildRefundEntry, updatePayment } from '../paymentDocuments.js';
import { refundToWallet, requestCardRefund } from '../refunds.js';

async function requestCharge(context, { id, userId, method, card, amountVesCents }) {
  // The wallet was debited when the payment was created.
  if (method === 'wallet') return { status: 'approved', reference: null };

  const gateway = requireProvider(context, 'paymentGateway');
  return (
    (await gateway.getCharge(id)) ??
    gateway.charge({ idempotencyKey: id, userId, cardToken: card.token, amountVesCents })
  );
}

function recordCardCharge(transaction, context, payment) {
  const { userId, card, shouldSaveCard, amountVesCents } = payment;
  addCardEntry(transaction, context, userId, {
    ...buildChargeEntry(context, payment),
    cardVesCents: -amountVesCents,
  });
  if (shouldSaveCard) {
    const savedCardRef = context.db.doc(`savedCards/${userId}_${card.brand}_${card.last4}`);
    transaction.set(savedCardRef, { userId, card, lastUsedAt: context.now });
  }
}

function refundToCard(transaction, context, payment) {
  requestCardRefund(transaction, context, payment, payment.amountVesCents);
  addCardEntry(transaction, context, payment.userId, {
    ...buildRefundEntry(payment),
    cardVesCents: payment.amountVesCents,
  });
}

async function settleApproval(transaction, context, pendingPayment, { reference }) {
  const kind = context.paymentKinds[pendingPayment.kind];
  const approval = {
    status: 'approved',
    providerRef: reference,
    pendingStep: kind.fulfil ? 'fulfil' : null,
  };
  const payment = { ...pendingPayment, ...approval };
  const isCard = payment.method === 'card';
  // A transaction cannot read after its first write, and onApproved writes.
  const wallet = isCard ? null : await openWallet(transaction, context, payment.userId);
  const effects = await kind.onApproved?.(transaction, context, payment);

  updatePayment(transaction, context, payment, approval);
  if (isCard) recordCardCharge(transaction, context, payment);
  if (effects?.shouldRefund) {
    if (isCard) refundToCard(transaction, context, payment);
    else refundToWallet(transaction, context, payment, wallet);
  }
  return effects;
}

async function settleDecline(transaction, context, pendingPayment, { declineReason }) {
  const kind = context.paymentKinds[pendingPayment.kind];
  const decline = { status: 'declined', declineReason, pendingStep: null };
  const effects = await kind.onDeclined?.(transaction, context, { ...pendingPayment, ...decline });
  updatePayment(transaction, context, pendingPayment, decline);
  return effects;
}

export const chargeStep = {
  requestOutcome: requestCharge,
  outcomeHandlers: { approved: settleApproval, declined: settleDecline },
};
