import { getCaracasDate } from '../time/index.js';

/**
 * Returns why a user cannot apply `discountCode` (null when it does not exist), or null.
 * `validFrom` and `validTo` are Caracas dates, both included.
 */
export function getDiscountCodeRefusalReason(
  discountCode,
  { subtotalUsdCents, userUseCount, now },
) {
  if (!discountCode) return 'discount_code_not_found';
  const today = getCaracasDate(now);
  if (today < discountCode.validFrom) return 'discount_code_not_started';
  if (today > discountCode.validTo) return 'discount_code_expired';
  if (userUseCount >= discountCode.perUserLimit) return 'discount_code_already_used';
  if (discountCode.usesCount >= discountCode.maxUses) return 'discount_code_exhausted';
  return subtotalUsdCents < discountCode.minTotalUsdCents ? 'discount_code_below_minimum' : null;
}
