import { formatInteger } from '../formats/index.js';
import { createParsedTextSchema } from '../schemas/index.js';
import { sanitizeText } from '../text/index.js';

function removeSeparators(text) {
  return sanitizeText(text)
    .toUpperCase()
    .replace(/[\s.,:\u2010-\u2015-]/g, '');
}

/** Parses a cédula into its letter and digits ("V12345678"), or returns null. V is the default. */
export function parseNationalId(text) {
  const match = /^(?:CI|C[EÉ]DULA)?([VE]?)0*([1-9]\d{4,8})$/.exec(removeSeparators(text));
  return match ? `${match[1] || 'V'}${match[2]}` : null;
}

/** Formats "V12345678" as "V-12.345.678". */
export function formatNationalId(nationalId) {
  return `${nationalId[0]}-${formatInteger(nationalId.slice(1))}`;
}

export const nationalIdSchema = createParsedTextSchema(parseNationalId, (text) =>
  /^[JG]\d/.test(removeSeparators(text)) ? 'national_id_company' : 'national_id_invalid',
);
