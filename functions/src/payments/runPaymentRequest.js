import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { advancePayment } from './advancePayment.js';

/**
 * The body of every paying function. `reserve(transaction)` runs once per `input.requestId` and
 * returns an object with the `paymentId` that it created, if any. The result is that object plus
 * `payment`, advanced as far as the providers allow. A repeated request advances the same payment.
 */
export async function runPaymentRequest(context, reserve) {
  const result = await runIdempotentTransaction(context, reserve);
  if (!result?.paymentId) return { ...result, payment: null };

  try {
    return { ...result, payment: await advancePayment(context, result.paymentId) };
  } catch (error) {
    // A RefusalError would tell the app that nothing changed, but the payment exists.
    throw new Error(`advancing payment ${result.paymentId} failed`, { cause: error });
  }
}
