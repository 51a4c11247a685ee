import { isAccountDeleted } from '@mapire/domain/accounts';
import {
  getIdToken,
  getIdTokenResult,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { doc } from 'firebase/firestore';
import { callFunction } from './backend';
import { subscribeToSource } from './firestore';

export function requestOtp(backend, phoneOrEmail) {
  return callFunction(backend, 'requestOtp', { phoneOrEmail });
}

/** Returns `{ userId, profile, suspension }`. `profile` is null for a new account. */
export async function signInWithOtp(backend, input) {
  const { token, profile, suspension } = await callFunction(backend, 'verifyOtp', input);
  const { user } = await signInWithCustomToken(backend.auth, token);
  return { userId: user.uid, profile, suspension };
}

/** Refreshes the ID token when its `isIndigenous` claim differs from `profile`. */
export async function refreshStaleClaims({ auth }, profile) {
  const user = auth.currentUser;
  const { claims } = await getIdTokenResult(user);
  if (Boolean(claims.isIndigenous) !== profile.isIndigenous) await getIdToken(user, true);
}

/** Calls a function that writes the profile, and returns the profile once the token agrees. */
async function callProfileFunction(backend, name, input) {
  const { profile } = await callFunction(backend, name, input);
  await refreshStaleClaims(backend, profile);
  return profile;
}

export function createProfile(backend, input) {
  return callProfileFunction(backend, 'createProfile', input);
}

export function updatePersonalData(backend, input) {
  return callProfileFunction(backend, 'updatePersonalData', input);
}

export function updateIndigenousProfile(backend, input) {
  return callProfileFunction(backend, 'updateIndigenousProfile', input);
}

export function addContact(backend, input) {
  return callProfileFunction(backend, 'addContact', input);
}

export function disputeNationalId(backend, { fullName, nationalId }) {
  return callFunction(backend, 'disputeNationalId', { fullName, nationalId });
}

export function appealSuspension(backend, input) {
  return callFunction(backend, 'appealSuspension', input);
}

export function signOutEverywhere(backend) {
  return callFunction(backend, 'signOutEverywhere');
}

export function fetchDeletionStatus(backend) {
  return callFunction(backend, 'getAccountDeletionStatus');
}

/** `forfeitedUsdCents` is the wallet balance that the user agreed to lose. */
export function deleteAccount(backend, forfeitedUsdCents) {
  return callFunction(backend, 'deleteAccount', { forfeitedUsdCents });
}

export function subscribeToAuthUserId({ auth }, onUserId) {
  return onAuthStateChanged(auth, (user) => onUserId(user?.uid ?? null));
}

/**
 * Calls `onAccount(account, authTimeSeconds)`, with the time at which this session began. A deleted
 * account gets no time: refreshing its token would make Auth sign out before the deletion is known.
 */
export function subscribeToAccount({ auth, db }, userId, onAccount, onError) {
  const user = auth.currentUser;
  function handleAccount(account) {
    if (isAccountDeleted(account)) return onAccount(account);
    return getIdTokenResult(user).then(({ claims }) => {
      if (auth.currentUser === user) onAccount(account, claims.auth_time);
    }, onError);
  }
  return subscribeToSource(doc(db, 'accounts', userId), handleAccount, onError);
}

export function subscribeToProfile({ db }, userId, onProfile, onError) {
  return subscribeToSource(doc(db, 'users', userId), onProfile, onError);
}

export function endAuthSession({ auth }) {
  return signOut(auth);
}
