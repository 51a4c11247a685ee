import { z } from 'zod';
import { idSchema, multilineTextSchema, singleLineTextSchema } from '../schemas/index.js';

export const FEEDBACK_TYPES = {
  bug: { label: 'Un error', tone: 'error' },
  idea: { label: 'Una idea', tone: 'warning' },
};

export const FEEDBACK_MAX_LENGTH = 1000;

export const feedbackSchema = z.object({
  type: z.enum(Object.keys(FEEDBACK_TYPES)),
  text: multilineTextSchema.min(10, 'text_too_short').max(FEEDBACK_MAX_LENGTH, 'text_too_long'),
});

export const sendFeedbackSchema = feedbackSchema.extend({
  requestId: idSchema,
  appVersion: singleLineTextSchema.max(30),
  platform: singleLineTextSchema.max(30),
});
