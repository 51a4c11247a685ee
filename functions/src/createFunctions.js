import { RefusalError } from '@mapire/domain/errors';
import { CARACAS_TIME_ZONE } from '@mapire/domain/time';
import { HttpsError, onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { runCallable } from './core/runCallable.js';
import { createContext } from './createContext.js';
import * as definitions from './definitions.js';

const HTTPS_CODES_BY_REASON = {
  invalid_input: 'invalid-argument',
  role_required: 'permission-denied',
  rate_limited: 'resource-exhausted',
};

function createCallable(name, definition, providers, options) {
  return onCall(options, async (request) => {
    try {
      return await runCallable(name, definition, request, createContext({ providers }));
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      const code = HTTPS_CODES_BY_REASON[error.details.reason] ?? 'failed-precondition';
      throw new HttpsError(code, error.message, error.details);
    }
  });
}

function createScheduledJob({ schedule, handler }, providers, options) {
  return onSchedule(
    { ...options, schedule, timeZone: CARACAS_TIME_ZONE, timeoutSeconds: 540 },
    () => handler(createContext({ providers })),
  );
}

/**
 * Returns every Cloud Function by name. `providers` holds the adapters of docs/providers.md, and
 * `options` the Cloud Functions options that all functions share.
 */
export function createFunctions(providers, options = {}) {
  return Object.fromEntries(
    Object.entries(definitions).map(([name, definition]) => [
      name,
      definition.schedule
        ? createScheduledJob(definition, providers, options)
        : createCallable(name, definition, providers, options),
    ]),
  );
}
