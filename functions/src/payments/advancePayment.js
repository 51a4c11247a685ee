import { readDocument } from '@mapire/domain/documents';
import * as logger from 'firebase-functions/logger';
import { sendPush } from '../notifications/sendPush.js';
import { callProvider } from './callProvider.js';
import { getPayment, getPaymentRef } from './paymentDocuments.js';
import { chargeStep } from './steps/chargeStep.js';
import { fulfilStep } from './steps/fulfilStep.js';
import { refundStep } from './steps/refundStep.js';

// `payment.pendingStep` names what a provider has yet to do. A step asks that provider under an
// idempotency key, outside any transaction. The handler of the outcome's status then records the
// outcome and the next step in one transaction, so a crash at any point repeats only the request.
const STEPS = { charge: chargeStep, fulfil: fulfilStep, refund: refundStep };

/** Resolves to false when the step is still pending. */
async function runPendingStep(context, payment) {
  const { requestOutcome, outcomeHandlers } = STEPS[payment.pendingStep];
  const description = `step ${payment.pendingStep} of payment ${payment.id}`;
  const outcome = await callProvider(description, () => requestOutcome(context, payment));
  if (!outcome) return false;

  const settleOutcome = outcomeHandlers[outcome.status];
  if (!settleOutcome) {
    logger.warn(`${description} returned status ${outcome.status} and will be retried`);
    return false;
  }

  const effects = await context.db.runTransaction(async (transaction) => {
    const currentPayment = readDocument(await transaction.get(getPaymentRef(context, payment.id)));
    const isAlreadySettled = currentPayment.pendingStep !== payment.pendingStep;
    return isAlreadySettled ? null : settleOutcome(transaction, context, currentPayment, outcome);
  });
  await Promise.all((effects?.notificationIds ?? []).map((id) => sendPush(context, id)));
  return true;
}

/**
 * Runs a payment's pending steps until none is left or an outcome is unknown, and resolves to the
 * payment. It is safe to repeat and to run in parallel.
 */
export async function advancePayment(context, paymentId) {
  let payment = await getPayment(context, paymentId);
  while (payment.pendingStep && (await runPendingStep(context, payment))) {
    payment = await getPayment(context, paymentId);
  }
  return payment;
}
