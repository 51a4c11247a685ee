import { z } from 'zod';
import { idSchema } from '../schemas/index.js';
import { MINUTE_MS } from '../time/index.js';
import { contactSchema } from './contact.js';

export const OTP_LENGTH = 6;
export const OTP_LIFETIME_MS = 10 * MINUTE_MS;
export const OTP_RESEND_DELAY_MS = MINUTE_MS;
export const OTP_MAX_ATTEMPT_COUNT = 5;

/** Returns the digits of a typed code, or the code inside a pasted message. */
export function extractOtpDigits(text) {
  const codeText = /\b\d{3}[ -]?\d{3}\b/.exec(text)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, OTP_LENGTH);
}

export const requestOtpSchema = z.object({ phoneOrEmail: contactSchema });

export const verifyOtpSchema = requestOtpSchema.extend({
  code: z.string().regex(/^\d{6}$/, 'otp_format_invalid'),
  requestId: idSchema.nullish(),
});
