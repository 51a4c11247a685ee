import { formatUsd, formatVes } from '@mapire/domain/money';
import { openWallet } from '../../wallet/wallet.js';
import { updatePayment } from '../paymentDocuments.js';
import { notifyPayer } from '../paymentNotifications.js';
import { refundToWallet } from '../refunds.js';

function settleConfirmation(transaction, context, payment, { reference }) {
  updatePayment(transaction, context, payment, { fulfilmentRef: reference, pendingStep: null });
  return notifyPayer(transaction, context, payment, {
    title: `${payment.title}: pago listo`,
    body: `Confirmamos tu pago de ${formatVes(payment.amountVesCents)}. Ya tienes tu comprobante.`,
  });
}

async function settleFailure(transaction, context, payment) {
  const wallet = await openWallet(transaction, context, payment.userId);
  const refundUsdCents = refundToWallet(transaction, context, payment, wallet);
  return notifyPayer(transaction, context, payment, {
    title: `${payment.title}: no se pudo completar`,
    body: `Te devolvimos ${formatUsd(refundUsdCents)} a tu billetera.`,
  });
}

/** Delivers what an approved payment bought from another provider: a top-up or a bill payment. */
export const fulfilStep = {
  requestOutcome: (context, payment) => context.paymentKinds[payment.kind].fulfil(context, payment),
  outcomeHandlers: { confirmed: settleConfirmation, failed: settleFailure },
};
