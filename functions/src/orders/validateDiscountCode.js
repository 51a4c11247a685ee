import { validateDiscountCodeSchema } from '@mapire/domain/orders';
import { DISCOUNT_CODE_RATE_LIMIT, getApplicableCode } from './discountCodeUses.js';

/** Returns what the app needs to preview a code. It reserves nothing: placeOrder checks again. */
export const validateDiscountCode = {
  access: 'citizen',
  schema: validateDiscountCodeSchema,
  rateLimit: DISCOUNT_CODE_RATE_LIMIT,
  async handler(context) {
    const { db, input } = context;
    const { code, pctOff, amountOffUsdCents } = await getApplicableCode(db, context, input);
    return { code, pctOff, amountOffUsdCents };
  },
};
