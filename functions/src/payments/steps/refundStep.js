import { requireProvider } from '../../providers/requireProvider.js';
import { updatePayment } from '../paymentDocuments.js';

function requestRefund(context, { id, providerRef, refundVesCents }) {
  return requireProvider(context, 'paymentGateway').refund({
    idempotencyKey: `${id}_refund`,
    chargeReference: providerRef,
    amountVesCents: refundVesCents,
  });
}

function settleRefund(transaction, context, payment, { reference }) {
  updatePayment(transaction, context, payment, { refundRef: reference, pendingStep: null });
}

/** A declined refund has no handler, so it stays pending and is retried until it is approved. */
export const refundStep = {
  requestOutcome: requestRefund,
  outcomeHandlers: { approved: settleRefund },
};
