/** Replaces `userId` in the reports and financial records that outlive their account. */
export const DELETED_USER_ID = 'deleted';

/**
 * Returns "deleted", "revoked", "suspended" or "active" for a session of `account` that began at
 * `authTimeSeconds`, the `auth_time` claim. firestore.rules applies the same conditions.
 */
export function getSessionStatus(account, authTimeSeconds) {
  if (isAccountDeleted(account)) return 'deleted';
  if (authTimeSeconds < (account.minAuthTimeSeconds ?? 0)) return 'revoked';
  return account.isSuspended ? 'suspended' : 'active';
}

/** The document of a deleted account remains until all of its data has been erased. */
export function isAccountDeleted(account) {
  return !account || Boolean(account.deletedAt);
}
