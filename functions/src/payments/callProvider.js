import { rejectAfterTimeout } from '@mapire/domain/time';
import * as logger from 'firebase-functions/logger';

// Shorter than the app's request timeout, so that the user is told that the payment is pending.
const PROVIDER_TIMEOUT_MS = 15_000;

/** Resolves to the result of `sendRequest()`, or to null when its outcome is unknown. */
export async function callProvider(description, sendRequest) {
  try {
    return await rejectAfterTimeout(sendRequest(), PROVIDER_TIMEOUT_MS);
  } catch (error) {
    logger.warn(`${description} has an unknown outcome: ${error.message}`);
    return null;
  }
}
