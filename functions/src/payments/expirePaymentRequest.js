import { idSchema } from '@mapire/domain/schemas';
import { z } from 'zod';
import { runPaymentRequest } from './runPaymentRequest.js';

/**
 * Ends a request whose reply never arrived, once it is too old to resend or its resend is refused.
 * If the server accepted it, the result is that request's. Otherwise its `requestId` is consumed,
 * so a late copy charges nothing.
 */
export const expirePaymentRequest = {
  access: 'account',
  schema: z.object({ functionName: z.string().regex(/^[A-Za-z]{1,50}$/), requestId: idSchema }),
  handler(context) {
    const { functionName } = context.input;
    return runPaymentRequest({ ...context, functionName }, () => ({ isExpired: true }));
  },
};
