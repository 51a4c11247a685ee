import { sanitizeLine } from '../text/index.js';

const CURRENCY_MARKS = /^(ref\.? ?)?(us\$|\$|usd|ves|bs\.?)? ?| ?(\$|usd|ves|bs\.?)$/gi;

// "1,234" matches none: it is a thousand in English and three decimals in Spanish.
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/, // 1234  1234,56  1234.5
  /^()[.,](\d{1,2})$/, // ,50
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/, // 1.234  1.234,56
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{0,2}))?$/, // 1 234,56
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/, // 1,234.56
  /^([1-9]\d{0,2}(?:,\d{3}){2,})$/, // 1,234,567
];

/** Parses a typed amount into integer cents. Returns null when it is invalid or ambiguous. */
export function parseAmount(text) {
  const number = sanitizeLine(text).replace(CURRENCY_MARKS, '');
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(number)).find(Boolean);
  if (!match) return null;
  const [, units, decimals = ''] = match;
  const cents = Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}
