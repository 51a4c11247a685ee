import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { convertUsdToVes } from '@mapire/domain/money';
import {
  countPaidInstalments,
  isInstalmentUnpaid,
  payInstalmentSchema,
} from '@mapire/domain/orders';
import { createPayment } from '../payments/createPayment.js';
import { runPaymentRequest } from '../payments/runPaymentRequest.js';
import { requireCurrentRate } from '../rates/currentRate.js';
import {
  describeOrder,
  getInstalmentRef,
  getOwnOrder,
  requireNoPendingPayment,
  updateOrder,
} from './orderDocuments.js';

function requirePayableInstalment(order, instalment, index) {
  if (!instalment || !isInstalmentUnpaid(instalment)) {
    throw new RefusalError('instalment_not_payable', `instalmentIndex ${index} is not unpaid`);
  }
  requireNoPendingPayment(order);
  const nextIndex = countPaidInstalments(order) + 1;
  if (index !== nextIndex) {
    throw new RefusalError(
      'instalment_out_of_order',
      `instalmentIndex is ${index} but the next one is ${nextIndex}`,
    );
  }
}

async function startInstalmentPayment(transaction, context) {
  const { orderId, instalmentIndex, paymentChoice } = context.input;
  const [order, instalment, usdToVes] = await Promise.all([
    getOwnOrder(transaction, context),
    transaction.get(getInstalmentRef(context, orderId, instalmentIndex)).then(readDocument),
    requireCurrentRate(context),
  ]);
  requirePayableInstalment(order, instalment, instalmentIndex);

  const paymentId = await createPayment(transaction, context, {
    ...describeOrder(order),
    kind: 'instalment',
    title: `Cuota ${instalmentIndex} de ${order.instalmentCount}`,
    orderId,
    details: { instalmentIndex },
    paymentChoice,
    amountUsdCents: instalment.amountUsdCents,
    amountVesCents: convertUsdToVes(instalment.amountUsdCents, usdToVes),
    rateUsed: usdToVes,
  });
  updateOrder(transaction, context, order, { pendingPaymentId: paymentId, declineReason: null });
  return { orderId, paymentId };
}

/** Pays an order's earliest unpaid instalment, by card or wallet, at the current rate. */
export const payInstalment = {
  // A suspended user can still settle an order.
  access: 'account',
  schema: payInstalmentSchema,
  handler: (context) =>
    runPaymentRequest(context, (transaction) => startInstalmentPayment(transaction, context)),
};
