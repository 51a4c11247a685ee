import { payBillSchema } from '@mapire/domain/bills';
import { RefusalError } from '@mapire/domain/errors';
import { MINUTE_MS } from '@mapire/domain/time';
import { runPaymentRequest } from '../payments/runPaymentRequest.js';
import { createServicePayment, requireNoPendingPayment } from '../payments/servicePayments.js';
import { requireCurrentRate } from '../rates/currentRate.js';
import { fetchBill } from './getBill.js';

async function fetchPayableBill(context, lockKey) {
  const { amountVesCents } = context.input;
  const previousPayment = await requireNoPendingPayment(context, lockKey);
  const bill = await fetchBill(context);
  if (bill.amountVesCents <= 0) {
    throw new RefusalError('bill_already_paid', 'the contract has no amount due', { bill });
  }
  if (bill.amountVesCents !== amountVesCents) {
    throw new RefusalError(
      'bill_amount_changed',
      `amountVesCents ${amountVesCents} differs from the ${bill.amountVesCents} due`,
      { bill },
    );
  }
  return { ...bill, previousPaymentId: previousPayment?.id };
}

/** Pays the whole amount due, provided that it is still the amount that the user saw. */
export const payBill = {
  access: 'citizen',
  schema: payBillSchema,
  rateLimit: { maxCount: 30, windowMs: 5 * MINUTE_MS },
  async handler(context) {
    const { billerId, contractNumber, amountVesCents, paymentChoice } = context.input;
    const lockKey = `bill:${billerId}:${contractNumber}`;

    // The provider is called before the transaction, but a refusal is thrown only inside it: a
    // repeated request finds nothing due, and must still receive its first result.
    const billRequest = fetchPayableBill(context, lockKey);
    await Promise.allSettled([billRequest]);

    return runPaymentRequest(context, async (transaction) => {
      const { billerName, holderName, previousPaymentId } = await billRequest;
      const [previousPayment, usdToVes] = await Promise.all([
        requireNoPendingPayment(context, lockKey, transaction),
        requireCurrentRate(context),
      ]);
      if (previousPayment?.id !== previousPaymentId) {
        throw new RefusalError('payment_pending', 'the contract was paid during the look-up');
      }
      const paymentId = await createServicePayment(transaction, context, {
        kind: 'bill',
        paymentChoice,
        amountVesCents,
        usdToVes,
        previousPayment,
        title: billerName,
        subtitle: `Contrato •••• ${contractNumber.slice(-4)}`,
        details: { lockKey, providerId: billerId, accountNumber: contractNumber, holderName },
      });
      return { paymentId };
    });
  },
};
