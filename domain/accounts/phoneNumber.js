import { sanitizeText } from '../text/index.js';

export const MOBILE_OPERATORS_BY_PREFIX = {
  412: 'digitel',
  422: 'digitel',
  414: 'movistar',
  424: 'movistar',
  416: 'movilnet',
  426: 'movilnet',
};

function getNationalNumber(text) {
  return sanitizeText(text)
    .replace(/[\s().,/\u2010-\u2015-]/g, '')
    .replace(/^(\+58|0058|58)?0?/, '');
}

/** Returns why `text` is not a Venezuelan mobile number, or null when it is one. */
export function getPhoneNumberErrorReason(text) {
  if (sanitizeText(text) === '') return 'phone_required';
  const nationalNumber = getNationalNumber(text);
  if (/^[+0]/.test(nationalNumber)) return 'phone_foreign';
  if (/\D/.test(nationalNumber)) return 'phone_characters_invalid';
  if (!MOBILE_OPERATORS_BY_PREFIX[nationalNumber.slice(0, 3)]) return 'phone_prefix_invalid';
  return nationalNumber.length === 10 ? null : 'phone_length_invalid';
}

/** Parses a Venezuelan mobile number into E.164 form, or returns null. */
export function parsePhoneNumber(text) {
  return getPhoneNumberErrorReason(text) ? null : `+58${getNationalNumber(text)}`;
}

/** Formats "+584145550123" as "0414-555 01 23". */
export function formatPhoneNumber(phoneNumber) {
  return phoneNumber.replace(/^\+58(\d{3})(\d{3})(\d{2})(\d{2})$/, '0$1-$2 $3 $4');
}
