import { setTimeout as sleep } from 'node:timers/promises';
import * as logger from 'firebase-functions/logger';

// Shorter than the app's request timeout, so that the user is told that the payment is pending.
const PROVIDER_TIMEOUT_MS = 15_000;

async function rejectOnTimeout(signal) {
  await sleep(PROVIDER_TIMEOUT_MS, null, { signal });
  throw new Error(`no reply within ${PROVIDER_TIMEOUT_MS} ms`);
}

/** Resolves to the result of `sendRequest()`, or to null when its outcome is unknown. */
export async function callProvider(description, sendRequest) {
  const timeoutController = new AbortController();
  try {
    return await Promise.race([sendRequest(), rejectOnTimeout(timeoutController.signal)]);
  } catch (error) {
    logger.warn(`${description} has an unknown outcome: ${error.message}`);
    return null;
  } finally {
    timeoutController.abort();
  }
}
