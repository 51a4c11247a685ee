import { MINUTE_MS } from '@mapire/domain/time';
import { authorizeCaller } from './authorizeCaller.js';
import { parseInput } from './parseInput.js';
import { consumeRateLimit } from './rateLimit.js';

const DEFAULT_RATE_LIMIT = { maxCount: 120, windowMs: MINUTE_MS };

/**
 * Authorises, validates and rate-limits `request`, then runs the definition's handler with
 * `{ db, auth, providers, now, functionName, caller, input }`.
 *
 * `access` is "public", "account" (signed in), "citizen" (has a profile) or a staff role.
 * `rateLimit` applies per caller, so a public callable applies its own limits.
 */
export async function runCallable(functionName, definition, request, context) {
  const { access, schema, rateLimit = DEFAULT_RATE_LIMIT, handler } = definition;
  const caller = access === 'public' ? null : await authorizeCaller(context, request.auth, access);
  const input = parseInput(schema, request.data ?? {});
  if (caller) await consumeRateLimit(context, `${functionName}_${caller.uid}`, rateLimit);
  return handler({ ...context, functionName, caller, input });
}
