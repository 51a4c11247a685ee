import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { advancePayment } from './advancePayment.js';

async function advanceCreatedPayment(context, paymentId) {
  try {
    return await advancePayment(context, paymentId);
  } catch (error) {
    // A RefusalError would tell the app that nothing changed, but the payment exists.
    throw new Error(`advancing payment ${paymentId} failed`, { cause: error });
  }
}

/**
 * The body of every paying function. `reserve(transaction)` runs once per `input.requestId` and
 * returns an object with the `paymentId` that it created, if any. The result is that object plus
 * `serverTime` and `payment`, advanced as far as the providers allow. A repeated request advances
 * the same payment.
 */
export async function runPaymentRequest(context, reserve) {
  const result = await runIdempotentTransaction(context, reserve);
  const payment = result?.paymentId ? await advanceCreatedPayment(context, result.paymentId) : null;
  return { ...result, payment, serverTime: context.now.getTime() };
}
