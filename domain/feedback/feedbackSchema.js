import { z } from 'zod';
import { multilineTextSchema } from '../schemas/index.js';

export const FEEDBACK_TYPES = {
  bug: { label: 'Algo no funciona', tone: 'error' },
  idea: { label: 'Tengo una idea', tone: 'warning' },
};

export const FEEDBACK_MAX_LENGTH = 1000;

export const feedbackSchema = z.object({
  type: z.enum(Object.keys(FEEDBACK_TYPES)),
  text: multilineTextSchema.min(10, 'feedback_too_short').max(FEEDBACK_MAX_LENGTH, 'text_too_long'),
});
