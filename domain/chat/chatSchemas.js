import { z } from 'zod';
import { contactSchema } from '../accounts/index.js';
import { RefusalError } from '../errors/index.js';
import { idSchema, mediaUrlSchema } from '../schemas/index.js';
import { sanitizeText } from '../text/index.js';

// firestore.rules repeats this limit.
const MESSAGE_MAX_LENGTH = 4000;

export const ABUSE_REASON_LABELS = {
  scam: 'Estafa',
  harassment: 'Acoso o amenazas',
  inappropriate: 'Contenido ofensivo',
  spam: 'Publicidad no deseada',
};

export const findUserSchema = z.object({ phoneOrEmail: contactSchema });

export const openConversationSchema = z.object({ userId: idSchema });

export const conversationReferenceSchema = z.object({ conversationId: idSchema });

export const messageReferenceSchema = conversationReferenceSchema.extend({ messageId: idSchema });

export const registerChatAttachmentSchema = messageReferenceSchema.extend({ url: mediaUrlSchema });

export const reportAbuseSchema = messageReferenceSchema.extend({
  reason: z.enum(Object.keys(ABUSE_REASON_LABELS), 'abuse_reason_required'),
});

/** Returns the body for typed `text`. It is null for a blank caption of a media `kind`. */
export function parseMessageBody(kind, text) {
  const body = sanitizeText(text);
  if (body.length > MESSAGE_MAX_LENGTH) {
    throw new RefusalError(
      'message_too_long',
      `body length ${body.length} exceeds ${MESSAGE_MAX_LENGTH}`,
    );
  }
  if (body === '' && kind === 'text') throw new RefusalError('message_required', 'body is blank');
  return body || null;
}
