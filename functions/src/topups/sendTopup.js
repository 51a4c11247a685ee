import { formatPhoneNumber } from '@mapire/domain/accounts';
import { RefusalError } from '@mapire/domain/errors';
import { MINUTE_MS } from '@mapire/domain/time';
import { OPERATOR_NAMES, sendTopupSchema } from '@mapire/domain/topups';
import { runPaymentRequest } from '../payments/runPaymentRequest.js';
import { createServicePayment, requireNoPendingPayment } from '../payments/servicePayments.js';
import { requireProvider } from '../providers/requireProvider.js';
import { requireCurrentRate } from '../rates/currentRate.js';

async function requireOfferedAmount({ db, input: { operatorId, amountVesCents } }) {
  // Read without a lock, so that top-ups do not contend on the operator's document.
  const operator = await db.doc(`topupOperators/${operatorId}`).get();
  if (!operator.get('amountsVesCents')?.includes(amountVesCents)) {
    throw new RefusalError(
      'topup_amount_unavailable',
      `operator ${operatorId} does not offer amountVesCents ${amountVesCents}`,
    );
  }
}

export const sendTopup = {
  access: 'citizen',
  schema: sendTopupSchema,
  rateLimit: { maxCount: 30, windowMs: 5 * MINUTE_MS },
  handler(context) {
    const { operatorId, phoneNumber, amountVesCents, paymentChoice } = context.input;
    const lockKey = `topup:${context.caller.uid}:${phoneNumber}`;

    return runPaymentRequest(context, async (transaction) => {
      requireProvider(context, 'topupProvider');
      const [previousPayment, usdToVes] = await Promise.all([
        requireNoPendingPayment(context, lockKey, transaction),
        requireCurrentRate(context),
        requireOfferedAmount(context),
      ]);
      const paymentId = await createServicePayment(transaction, context, {
        kind: 'topup',
        paymentChoice,
        amountVesCents,
        usdToVes,
        previousPayment,
        title: `Recarga ${OPERATOR_NAMES[operatorId]}`,
        subtitle: formatPhoneNumber(phoneNumber),
        details: { lockKey, providerId: operatorId, accountNumber: phoneNumber },
      });
      return { paymentId };
    });
  },
};
