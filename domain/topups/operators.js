import { MOBILE_OPERATORS_BY_PREFIX } from '../accounts/index.js';

export const OPERATOR_NAMES = { digitel: 'Digitel', movistar: 'Movistar', movilnet: 'Movilnet' };

/** Returns the operator of a phone number's prefix, or null. The number can be half typed. */
export function detectOperator(text) {
  const prefix = /^(?:00)?(?:58)?0?(4\d\d)/.exec(text.replace(/\D/g, ''))?.[1];
  return MOBILE_OPERATORS_BY_PREFIX[prefix] ?? null;
}
