import { z } from 'zod';
import { createParsedTextSchema, idSchema } from '../schemas/index.js';
import { sanitizeLine } from '../text/index.js';

// "1.050" is a thousand and fifty in Spanish, and three decimals in English.
const AMBIGUOUS_RATE_PATTERN = /^\d{1,3}\.\d{3}$/;

const RATE_PATTERNS = [
  /^(\d{1,7})(?:[.,](\d{1,4})0*)?$/, // 950,7704  950.7704  950,77040000
  /^([1-9]\d{0,2}\.\d{3}),(\d{1,4})0*$/, // 1.050,7704
  /^([1-9]\d{0,2},\d{3})\.(\d{1,4})0*$/, // 1,050.7704
];

function removeCurrencyMark(text) {
  return sanitizeLine(text).replace(/^bs\.? ?| ?bs\.?$/gi, '');
}

/** Parses a typed rate into a positive decimal string with four decimals, or returns null. */
function parseRate(text) {
  const number = removeCurrencyMark(text);
  const match = RATE_PATTERNS.map((pattern) => pattern.exec(number)).find(Boolean);
  if (!match || AMBIGUOUS_RATE_PATTERN.test(number)) return null;
  const [, units, decimals = ''] = match;
  const usdToVes = `${Number(units.replace(/\D/g, ''))}.${decimals.padEnd(4, '0')}`;
  return Number(usdToVes) > 0 ? usdToVes : null;
}

function getRateErrorReason(text) {
  return AMBIGUOUS_RATE_PATTERN.test(removeCurrencyMark(text)) ? 'rate_ambiguous' : 'rate_invalid';
}

/** What a RateSource returns. */
export const rateSchema = z.object({
  date: z.iso.date(),
  usdToVes: z
    .string()
    .regex(/^\d{1,7}(\.\d{1,4})?$/)
    .refine((usdToVes) => Number(usdToVes) > 0),
});

export const rateFormSchema = rateSchema.extend({
  usdToVes: createParsedTextSchema(parseRate, getRateErrorReason),
});

export const saveExchangeRateSchema = rateSchema.extend({
  requestId: idSchema,
  isLargeChangeConfirmed: z.boolean(),
});
