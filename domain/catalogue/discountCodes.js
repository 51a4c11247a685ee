import { z } from 'zod';
import { RefusalError } from '../errors/index.js';
import { formatUsd, MAX_PRICE_USD_CENTS } from '../money/index.js';
import { idSchema, revisionSchema, singleLineTextSchema } from '../schemas/index.js';
import { getCaracasDate } from '../time/index.js';

/** A typed code. It parses to the upper-case form, which is the ID of its document. */
export const discountCodeTextSchema = singleLineTextSchema
  .toUpperCase()
  .min(1, 'field_required')
  .regex(/^[A-Z0-9][A-Z0-9-]{2,23}$/, 'discount_code_format');

const useCountSchema = z.int().min(1, 'use_count_invalid').max(10_000_000, 'number_too_large');
const usdCentsSchema = z.int().max(MAX_PRICE_USD_CENTS, 'price_out_of_range');

/** The fields that staff edit. `usesCount` is written only by orders. */
export const discountCodeSchema = z
  .object({
    code: discountCodeTextSchema,
    pctOff: z.int().min(1, 'pct_off_invalid').max(100, 'pct_off_invalid').nullable(),
    amountOffUsdCents: usdCentsSchema.min(1, 'price_out_of_range').nullable(),
    minTotalUsdCents: usdCentsSchema.min(0),
    validFrom: z.iso.date('field_required'),
    validTo: z.iso.date('field_required'),
    maxUses: useCountSchema,
    perUserLimit: useCountSchema,
    active: z.boolean(),
  })
  .refine(({ pctOff, amountOffUsdCents }) => (pctOff === null) !== (amountOffUsdCents === null), {
    path: ['pctOff'],
    error: 'discount_value_required',
  })
  .refine(({ validFrom, validTo }) => validFrom <= validTo, {
    path: ['validTo'],
    error: 'valid_to_invalid',
  });

export const saveDiscountCodeSchema = discountCodeSchema.safeExtend({
  requestId: idSchema,
  expectedRevision: revisionSchema,
});

/** Returns "paused", "scheduled", "expired", "exhausted" or "active". Dates are Caracas days. */
export function getDiscountCodeStatus({ active, validFrom, validTo, usesCount, maxUses }, now) {
  const today = getCaracasDate(now);
  if (!active) return 'paused';
  if (today < validFrom) return 'scheduled';
  if (today > validTo) return 'expired';
  return usesCount >= maxUses ? 'exhausted' : 'active';
}

/**
 * Refuses unless `discountCode`, a document or null, applies to a purchase of `subtotalUsdCents`
 * by a user who has already used it `userUseCount` times.
 */
export function requireApplicableDiscountCode(
  discountCode,
  { subtotalUsdCents, userUseCount, now },
) {
  if (!discountCode) throw new RefusalError('discount_code_not_found', 'the code does not exist');
  const { code, perUserLimit, minTotalUsdCents } = discountCode;

  if (userUseCount >= perUserLimit) {
    throw new RefusalError(
      'discount_code_user_limit',
      `userUseCount ${userUseCount} has reached perUserLimit ${perUserLimit}`,
    );
  }
  const status = getDiscountCodeStatus(discountCode, now);
  if (status !== 'active') {
    throw new RefusalError(`discount_code_${status}`, `code ${code} is ${status}`);
  }
  if (subtotalUsdCents < minTotalUsdCents) {
    throw new RefusalError(
      'discount_code_min_total',
      `subtotalUsdCents ${subtotalUsdCents} is below minTotalUsdCents ${minTotalUsdCents}`,
      { minTotal: formatUsd(minTotalUsdCents) },
    );
  }
}
