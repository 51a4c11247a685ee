import { z } from 'zod';
import { parseReportNumber } from '../reports/index.js';
import { singleLineTextSchema } from '../schemas/index.js';

export const QUESTION_MAX_LENGTH = 500;

export const askChatbotSchema = z.object({
  question: singleLineTextSchema.min(1, 'field_required').max(QUESTION_MAX_LENGTH, 'text_too_long'),
});

// Bare digits count only where they cannot be a quantity ("reporté 3 veces") or a phone number.
const REPORT_NUMBER_PATTERNS = [
  /\b(L[ -]?58[ ._\u2010-\u2015-]*\d+|58-\d{1,6})\b/i,
  /\b(?:reporte|caso|denuncia|reclamo) (?:es el |n[uú]mero |nro\.? ?|n[°º] ?|# ?|(?=\d{4}))(\d+)\b/i,
  /\b(?:c[oó]mo va|qu[eé] pas[oó] con) el (?:reporte |caso )?(\d{1,6})\W*$/i,
  /\b(00\d{4})\b/,
];

/** Returns the report number that `question` mentions, in the stored form, or null. */
export function findReportNumber(question) {
  const match = REPORT_NUMBER_PATTERNS.map((pattern) => pattern.exec(question)).find(Boolean);
  return match ? parseReportNumber(match[1]) : null;
}
