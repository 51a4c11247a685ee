import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { idSchema } from '@mapire/domain/schemas';
import { z } from 'zod';
import { writeAuditRecord } from '../core/auditLog.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { advancePayment } from './advancePayment.js';
import { getPaymentRef } from './paymentDocuments.js';

/** Asks the provider about any user's payment. Only the provider's answer can settle it. */
export const retryPayment = {
  access: 'catalogue_admin',
  schema: z.object({ requestId: idSchema, paymentId: idSchema }),
  async handler(context) {
    const { paymentId } = context.input;
    const paymentRef = getPaymentRef(context, paymentId);

    await runIdempotentTransaction(context, async (transaction) => {
      const payment = readDocument(await transaction.get(paymentRef));
      if (!payment) {
        throw new RefusalError('payment_not_found', `paymentId ${paymentId} was not found`);
      }
      writeAuditRecord(transaction, context, paymentRef.path, { title: payment.title });
    });
    const { pendingStep } = await advancePayment(context, paymentId);
    return { isSettled: pendingStep === null };
  },
};
