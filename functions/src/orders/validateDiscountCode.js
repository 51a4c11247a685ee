import { requireApplicableDiscountCode } from '@mapire/domain/catalogue';
import { validateDiscountCodeSchema } from '@mapire/domain/orders';
import { DISCOUNT_CODE_RATE_LIMIT, readDiscountCode } from './discountCodeUses.js';

/** Returns what the app needs to preview a code. It reserves nothing: placeOrder checks again. */
export const validateDiscountCode = {
  access: 'citizen',
  schema: validateDiscountCodeSchema,
  rateLimit: DISCOUNT_CODE_RATE_LIMIT,
  async handler(context) {
    const { db, input, now } = context;
    const { subtotalUsdCents } = input;
    const { discountCode, userUseCount } = await readDiscountCode(db, context, input.code);
    requireApplicableDiscountCode(discountCode, { subtotalUsdCents, userUseCount, now });

    const { code, pctOff, amountOffUsdCents } = discountCode;
    return { code, pctOff, amountOffUsdCents };
  },
};
