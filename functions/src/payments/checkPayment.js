import { RefusalError } from '@mapire/domain/errors';
import { idSchema } from '@mapire/domain/schemas';
import { z } from 'zod';
import { advancePayment } from './advancePayment.js';
import { getPayment } from './paymentDocuments.js';

/** Asks the providers about the caller's unfinished payment, without waiting for the schedule. */
export const checkPayment = {
  access: 'account',
  schema: z.object({ paymentId: idSchema }),
  async handler(context) {
    const { paymentId } = context.input;
    const payment = await getPayment(context, paymentId);
    if (payment?.userId !== context.caller.uid) {
      throw new RefusalError('payment_not_found', `the caller has no payment ${paymentId}`);
    }
    return { payment: await advancePayment(context, paymentId) };
  },
};
