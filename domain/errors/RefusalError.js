/**
 * A definite refusal: nothing changed, and the same request would be refused again.
 * `reason` is a key of ERROR_MESSAGES, and `details` holds the values that its text interpolates.
 */
export class RefusalError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'RefusalError';
    this.details = { ...details, reason };
  }
}

/**
 * Returns `{ reason, ...values }` when `error` is a definite refusal by a function, the security
 * rules or the app itself. Returns null for any other error, whose outcome is unknown: a lost
 * connection, a timeout or a failed token refresh.
 */
export function getRefusal(error) {
  if (error?.details?.reason) return error.details;
  if (error?.code === 'permission-denied') return { reason: 'permission_denied' };
  return null;
}

const CALLER_REFUSAL_REASONS = [
  'rate_limited',
  'session_revoked',
  'account_suspended',
  'profile_required',
];

/**
 * Returns whether a refusal concerns the caller instead of the request. It precedes the look-up of
 * the request ID, so an earlier copy of the request may have succeeded.
 */
export function isCallerRefusal({ reason }) {
  return CALLER_REFUSAL_REASONS.includes(reason);
}
