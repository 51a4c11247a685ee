import { discountCodeSchema } from '@mapire/domain/catalogue';
import { formatAmount, typedAmountSchema } from '@mapire/domain/money';
import { typedIntegerSchema } from '@mapire/domain/schemas';
import { DAY_MS, getCaracasDate } from '@mapire/domain/time';
import { z } from 'zod';
import { defaultToZero, parseFieldsFromText, typedPercentageSchema } from './typedFieldSchemas.js';

const DEFAULT_VALIDITY_MS = 30 * DAY_MS;

const hiddenFieldSchema = z.string().transform(() => null);

function createVariantSchema(discountKind, discountSchemas) {
  return parseFieldsFromText(discountCodeSchema, {
    ...discountSchemas,
    minTotalUsdCents: defaultToZero(typedAmountSchema),
    maxUses: typedIntegerSchema,
    perUserLimit: typedIntegerSchema,
  }).safeExtend({ discountKind: z.literal(discountKind) });
}

export const discountCodeFormSchema = z.discriminatedUnion('discountKind', [
  createVariantSchema('percentage', {
    pctOff: typedPercentageSchema,
    amountOffUsdCents: hiddenFieldSchema,
  }),
  createVariantSchema('amount', {
    pctOff: hiddenFieldSchema,
    amountOffUsdCents: typedAmountSchema,
  }),
]);

const formatOptionalAmount = (cents) => (cents ? formatAmount(cents) : '');

/** `discountCode` is null for a new one. */
export function buildDiscountCodeFormValues(discountCode, now) {
  const fields = discountCode ?? {
    code: '',
    validFrom: getCaracasDate(now),
    validTo: getCaracasDate(now + DEFAULT_VALIDITY_MS),
    maxUses: 100,
    perUserLimit: 1,
    active: true,
  };
  return {
    ...fields,
    discountKind: fields.amountOffUsdCents ? 'amount' : 'percentage',
    pctOff: String(fields.pctOff ?? ''),
    amountOffUsdCents: formatOptionalAmount(fields.amountOffUsdCents),
    minTotalUsdCents: formatOptionalAmount(fields.minTotalUsdCents),
    maxUses: String(fields.maxUses),
    perUserLimit: String(fields.perUserLimit),
  };
}
