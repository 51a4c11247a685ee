import { z } from 'zod';
import { createParsedTextSchema } from '../schemas/index.js';
import { sanitizeLine } from '../text/index.js';
import { parseAmount } from './parseAmount.js';

const MAX_CENTS = 10 ** 14;

/** At the highest rate that can be saved, this price in bolívares is still within MAX_CENTS. */
export const MAX_PRICE_USD_CENTS = 5_000_000;

/** An amount on the wire: integer cents, zero or more. */
export const centsSchema = z.int().min(0).max(MAX_CENTS, 'amount_too_large');

/** Returns why `parseAmount` rejects `text`, as a key of ERROR_MESSAGES. */
export function getAmountErrorReason(text) {
  const line = sanitizeLine(text);
  if (line === '') return 'amount_required';
  if (/[-−]/.test(line)) return 'amount_negative';
  if (line.replace(/\D/g, '').length > 13) return 'amount_too_large';
  return /[.,]\d{3,}\D*$/.test(line) ? 'amount_ambiguous' : 'amount_invalid';
}

/** An amount as people type it. Its output is integer cents. */
export const typedAmountSchema = createParsedTextSchema(parseAmount, getAmountErrorReason).pipe(
  centsSchema,
);
