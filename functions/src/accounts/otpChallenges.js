import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import {
  OTP_LENGTH,
  OTP_LIFETIME_MS,
  OTP_MAX_ATTEMPT_COUNT,
  OTP_RESEND_DELAY_MS,
} from '@mapire/domain/accounts';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { SECOND_MS } from '@mapire/domain/time';

// A million codes are quick to enumerate, so the hash is keyed with a secret outside Firestore.
function computeKeyedHash({ providers }, text) {
  return createHmac('sha256', providers.getOtpHashKey()).update(text).digest('hex');
}

function hashCode(context, contact, code) {
  return computeKeyedHash(context, `${contact}:${code}`);
}

export function getChallengeRef(context, contact) {
  return context.db.doc(`otpChallenges/${computeKeyedHash(context, contact)}`);
}

export function requireResendDelayElapsed({ now }, challengeSnapshot) {
  const sentAt = readDocument(challengeSnapshot)?.sentAt ?? 0;
  const remainingMs = sentAt + OTP_RESEND_DELAY_MS - now.getTime();
  if (remainingMs > 0) {
    throw new RefusalError('otp_resend_too_soon', `the resend delay ends in ${remainingMs} ms`, {
      retryAfterSeconds: Math.ceil(remainingMs / SECOND_MS),
    });
  }
}

/** Replaces the challenge of `contact` and returns its code. Only the hash is stored. */
export async function createOtpChallenge(context, contact) {
  const { db, now } = context;
  const challengeRef = getChallengeRef(context, contact);
  const code = String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, '0');

  await db.runTransaction(async (transaction) => {
    requireResendDelayElapsed(context, await transaction.get(challengeRef));
    transaction.set(challengeRef, {
      codeHash: hashCode(context, contact, code),
      attemptCount: 0,
      isConsumed: false,
      consumerRequestId: null,
      sentAt: now,
      expiresAt: new Date(now.getTime() + OTP_LIFETIME_MS),
    });
  });
  return code;
}

function createAttemptsExceededError() {
  return new RefusalError('otp_attempts_exceeded', `attemptCount reached ${OTP_MAX_ATTEMPT_COUNT}`);
}

function requireActiveChallenge({ now }, challenge, requestId) {
  // The request that consumed the code may repeat it, because its reply can have been lost.
  const isReplay = Boolean(requestId) && challenge?.consumerRequestId === requestId;
  if (!challenge || challenge.expiresAt <= now.getTime() || (challenge.isConsumed && !isReplay)) {
    throw new RefusalError('otp_expired', 'the challenge is missing, expired or consumed');
  }
  if (challenge.attemptCount >= OTP_MAX_ATTEMPT_COUNT) throw createAttemptsExceededError();
}

/** Consumes the challenge of `phoneOrEmail` when `code` matches; else counts the attempt and refuses. */
export async function consumeOtpChallenge(context, { phoneOrEmail, code, requestId = null }) {
  const challengeRef = getChallengeRef(context, phoneOrEmail);
  const codeHash = Buffer.from(hashCode(context, phoneOrEmail, code));

  // Throwing would roll back attemptCount, so a mismatch is refused after the commit.
  const { isMatch, attemptCount } = await context.db.runTransaction(async (transaction) => {
    const challenge = readDocument(await transaction.get(challengeRef));
    requireActiveChallenge(context, challenge, requestId);

    if (timingSafeEqual(Buffer.from(challenge.codeHash), codeHash)) {
      transaction.update(challengeRef, { isConsumed: true, consumerRequestId: requestId });
      return { isMatch: true };
    }
    transaction.update(challengeRef, { attemptCount: challenge.attemptCount + 1 });
    return { isMatch: false, attemptCount: challenge.attemptCount + 1 };
  });
  if (isMatch) return;

  const remainingAttemptCount = OTP_MAX_ATTEMPT_COUNT - attemptCount;
  if (remainingAttemptCount === 0) throw createAttemptsExceededError();
  throw new RefusalError('otp_incorrect', 'code does not match codeHash', {
    remainingAttemptCount,
  });
}
