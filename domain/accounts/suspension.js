import { z } from 'zod';
import { multilineTextSchema } from '../schemas/index.js';

export const APPEAL_MAX_LENGTH = 1000;

export const appealSchema = z.object({
  text: multilineTextSchema.min(10, 'text_too_short').max(APPEAL_MAX_LENGTH, 'text_too_long'),
});

/**
 * Returns `{ note, appeal }` for a suspended `account`, and null for any other. `appeal` is null
 * or `{ status, text, reply }`, with the status "open" or "rejected".
 */
export function getSuspension({ isSuspended, suspensionNote, appeal = null }) {
  return isSuspended ? { note: suspensionNote, appeal } : null;
}
