import { MAX_AGGREGATED_COUNT, readDocument, readDocuments } from '@mapire/domain/documents';
import { MINUTE_MS } from '@mapire/domain/time';
import { z } from 'zod';

// One interval of reconcilePayments, which settles a single timeout without staff.
const STALLED_AFTER_MS = 5 * MINUTE_MS;
const MAX_PAYMENT_COUNT = 50;

/** Returns the fields that staff may see: the payment document also holds the card token. */
async function describePayment({ db }, payment) {
  const { id, kind, title, subtitle, orderId, method, pendingStep } = payment;
  const payer = readDocument(await db.doc(`users/${payment.userId}`).get());
  return {
    id,
    kind,
    title,
    subtitle,
    orderId,
    method,
    pendingStep,
    pendingSince: payment.updatedAt,
    amountVesCents: pendingStep === 'refund' ? payment.refundVesCents : payment.amountVesCents,
    payer: payer && { fullName: payer.fullName, contact: payer.phone ?? payer.email },
  };
}

/** Lists the payments that have waited longest for a provider's answer, with a total count. */
export const listStalledPayments = {
  access: 'catalogue_admin',
  schema: z.object({}),
  async handler(context) {
    const stalledPayments = context.db
      .collection('payments')
      .where('pendingStep', 'in', ['charge', 'fulfil', 'refund'])
      .where('updatedAt', '<=', new Date(context.now.getTime() - STALLED_AFTER_MS))
      .orderBy('updatedAt');
    const [oldestPayments, aggregate] = await Promise.all([
      stalledPayments.limit(MAX_PAYMENT_COUNT).get(),
      stalledPayments.limit(MAX_AGGREGATED_COUNT).count().get(),
    ]);

    const payments = await Promise.all(
      readDocuments(oldestPayments).map((payment) => describePayment(context, payment)),
    );
    return { payments, totalCount: aggregate.data().count };
  },
};
