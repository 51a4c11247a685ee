import { MINUTE_MS } from '@mapire/domain/time';
import { authorizeCaller } from './authorizeCaller.js';
import { parseInput } from './parseInput.js';
import { consumeRateLimit } from './rateLimit.js';

const DEFAULT_RATE_LIMIT = { maxCount: 120, windowMs: MINUTE_MS };

/** Returns the parsed input. Only a valid request counts towards the caller's `rateLimit`. */
async function acceptInput(functionName, definition, request, context) {
  const { access, schema, rateLimit = DEFAULT_RATE_LIMIT } = definition;
  const input = parseInput(schema, request.data ?? {});
  if (access !== 'public' && request.auth)
    await consumeRateLimit(context, `${functionName}_${request.auth.uid}`, rateLimit);
  return input;
}

/**
 * Authorises, validates and rate-limits `request`, then runs the definition's handler with
 * `{ db, auth, providers, now, functionName, caller, input }`.
 *
 * `access` is "public", "account" (signed in), "citizen" (has a profile) or a staff role.
 * `rateLimit` applies per caller, so a public callable applies its own limits.
 */
export async function runCallable(functionName, definition, request, context) {
  const { access, handler } = definition;
  const callerPromise = access === 'public' ? null : authorizeCaller(context, request.auth, access);
  const inputPromise = acceptInput(functionName, definition, request, context);
  // The checks run in parallel. When both fail, the authorisation error is the one thrown.
  await Promise.allSettled([callerPromise, inputPromise]);
  const caller = await callerPromise;
  const input = await inputPromise;
  return handler({ ...context, functionName, caller, input });
}
