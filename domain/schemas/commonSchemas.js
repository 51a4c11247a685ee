import { z } from 'zod';
import { parseInteger } from '../formats/index.js';
import { sanitizeLine, sanitizeText } from '../text/index.js';

// The message of each check that a user can fail is a key of ERROR_MESSAGES.

/** A Firestore document ID or a client-generated request ID. It cannot hold a path separator. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

/** The `revision` that an editor loaded, or 0 for a new document. */
export const revisionSchema = z.uint32();

export const mediaUrlSchema = z.url({ protocol: /^https?$/ }).max(2000);

export const multilineTextSchema = z.string('field_required').overwrite(sanitizeText);

export const singleLineTextSchema = z.string('field_required').overwrite(sanitizeLine);

/** Makes `schema` optional: undefined, null and blank text all parse to null. */
export function makeOptional(schema) {
  const isBlank = (value) =>
    value === undefined || (typeof value === 'string' && sanitizeText(value) === '');
  return z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).default(null);
}

/**
 * Returns a schema that converts typed text with `parseText`. When that returns null, the
 * message of the issue is `getErrorReason(text)`.
 */
export function createParsedTextSchema(parseText, getErrorReason) {
  return z
    .string('field_required')
    .max(320, 'text_too_long')
    .transform((text, context) => {
      const value = parseText(text);
      if (value !== null) return value;
      context.addIssue({ code: 'custom', message: getErrorReason(text) });
      return z.NEVER;
    });
}

/** A non-negative integer as people type it, such as "1.500". */
export const typedIntegerSchema = createParsedTextSchema(parseInteger, (text) =>
  sanitizeText(text) === '' ? 'field_required' : 'integer_invalid',
);
