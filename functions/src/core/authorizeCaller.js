import { getSessionStatus, hasRole } from '@mapire/domain/accounts';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { HttpsError } from 'firebase-functions/https';

function requireUsableSession({ uid, claims, account }, access) {
  const status = getSessionStatus(account, claims.auth_time);
  if (status === 'deleted' || status === 'revoked') {
    throw new RefusalError('session_revoked', `the session status of user ${uid} is ${status}`);
  }
  // A suspended user keeps "account" access: to appeal, settle orders, sign out and delete the account.
  if (status === 'suspended' && access !== 'account') {
    throw new RefusalError('account_suspended', `user ${uid} is suspended`);
  }
}

function requireProfile({ uid, profile }) {
  if (!profile) throw new RefusalError('profile_required', `user ${uid} has no profile`);
}

function requireRole({ uid, account }, role) {
  if (!hasRole(account.roles, role)) {
    throw new RefusalError('role_required', `user ${uid} does not have the role ${role}`);
  }
}

/**
 * Returns `{ uid, claims, account, profile }` for a caller who has `access`. A token stays valid
 * for up to an hour, so roles, suspension and revocation come from the account document.
 */
export async function authorizeCaller({ db }, requestAuth, access) {
  // No `details.reason`: a failed token refresh also ends here, and the client must retry it.
  if (!requestAuth) throw new HttpsError('unauthenticated', 'request.auth is missing');

  const { uid, token: claims } = requestAuth;
  const snapshots = await db.getAll(db.doc(`accounts/${uid}`), db.doc(`users/${uid}`));
  const [account, profile] = snapshots.map(readDocument);

  const caller = { uid, claims, account, profile };
  requireUsableSession(caller, access);
  if (access === 'citizen') requireProfile(caller);
  else if (access !== 'account') requireRole(caller, access);
  return caller;
}
