import { getContactKind, OTP_RESEND_DELAY_MS, requestOtpSchema } from '@mapire/domain/accounts';
import { RefusalError } from '@mapire/domain/errors';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@mapire/domain/time';
import * as logger from 'firebase-functions/logger';
import { consumeRateLimit } from '../core/rateLimit.js';
import { requireProvider } from '../providers/requireProvider.js';
import { createOtpChallenge, getChallengeRef, requireResendDelayElapsed } from './otpChallenges.js';

const SENDER_NAMES = { phone: 'smsOtpSender', email: 'emailOtpSender' };

const HOURLY_CONTACT_LIMIT = { maxCount: 5, windowMs: HOUR_MS };
const DAILY_CONTACT_LIMIT = { maxCount: 10, windowMs: DAY_MS };
const GLOBAL_LIMIT = { maxCount: 20_000, windowMs: HOUR_MS, shardCount: 20 };

/** Sends a sign-in code. It reads no account, so the reply cannot reveal whether one exists. */
export const requestOtp = {
  access: 'public',
  schema: requestOtpSchema,
  async handler(context) {
    const contact = context.input.phoneOrEmail;
    const contactKind = getContactKind(contact);
    const otpSender = requireProvider(context, SENDER_NAMES[contactKind]);
    const challengeRef = getChallengeRef(context, contact);

    // Checked before the limits, so that a retry inside the resend delay does not count.
    requireResendDelayElapsed(context, await challengeRef.get());
    await consumeRateLimit(context, `otpHourly_${challengeRef.id}`, HOURLY_CONTACT_LIMIT);
    await consumeRateLimit(context, `otpDaily_${challengeRef.id}`, DAILY_CONTACT_LIMIT);
    await consumeRateLimit(context, `otpGlobal_${contactKind}`, GLOBAL_LIMIT);

    const code = await createOtpChallenge(context, contact);
    try {
      await otpSender.send(contact, code);
    } catch (error) {
      // The error's message can quote the destination, so only its code is logged.
      logger.error(`otpSender.send failed for contactKind ${contactKind}`, { code: error.code });
      await challengeRef.delete();
      throw new RefusalError('otp_delivery_failed', 'otpSender.send failed');
    }
    return { retryAfterSeconds: OTP_RESEND_DELAY_MS / SECOND_MS };
  },
};
