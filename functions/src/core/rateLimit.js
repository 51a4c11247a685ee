import { randomInt } from 'node:crypto';
import { RefusalError } from '@mapire/domain/errors';
import { MINUTE_MS } from '@mapire/domain/time';
import { FieldValue } from 'firebase-admin/firestore';

/**
 * Counts one request under `key` in a fixed window, and refuses once the count exceeds
 * `maxCount`. A key that all users share sets `shardCount`, which divides the limit between
 * that many documents.
 */
export async function consumeRateLimit({ db, now }, key, { maxCount, windowMs, shardCount = 1 }) {
  const windowEndMs = (Math.floor(now.getTime() / windowMs) + 1) * windowMs;
  const counterRef = db.doc(`rateLimits/${key}_${randomInt(shardCount)}_${windowEndMs}`);

  // Incrementing before reading needs no lock: parallel requests can over-count, never under-count.
  await counterRef.set(
    { count: FieldValue.increment(1), expiresAt: new Date(windowEndMs) },
    { merge: true },
  );
  const counter = await counterRef.get();

  if (counter.get('count') > maxCount / shardCount) {
    throw new RefusalError('rate_limited', `more than ${maxCount} requests in ${windowMs} ms`, {
      retryAfterMinutes: Math.ceil((windowEndMs - now.getTime()) / MINUTE_MS),
    });
  }
}
