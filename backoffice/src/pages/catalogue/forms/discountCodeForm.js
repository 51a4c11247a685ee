import { discountCodeSchema } from '@mapire/domain/catalogue';
import { formatAmount, typedAmountSchema } from '@mapire/domain/money';
import { makeOptional, typedIntegerSchema } from '@mapire/domain/schemas';
import { DAY_MS, getCaracasDate } from '@mapire/domain/time';
import { defaultToZero, parseFieldsFromText, typedPercentageSchema } from './typedFieldSchemas.js';

const DEFAULT_VALIDITY_MS = 30 * DAY_MS;

export const discountCodeFormSchema = parseFieldsFromText(discountCodeSchema, {
  pctOff: makeOptional(typedPercentageSchema),
  amountOffUsdCents: makeOptional(typedAmountSchema),
  minTotalUsdCents: defaultToZero(typedAmountSchema),
  maxUses: typedIntegerSchema,
  perUserLimit: typedIntegerSchema,
});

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
    pctOff: String(fields.pctOff ?? ''),
    amountOffUsdCents: formatOptionalAmount(fields.amountOffUsdCents),
    minTotalUsdCents: formatOptionalAmount(fields.minTotalUsdCents),
    maxUses: String(fields.maxUses),
    perUserLimit: String(fields.perUserLimit),
  };
}
