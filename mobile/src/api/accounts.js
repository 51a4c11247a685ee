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

/** Returns `{ userId, profile }`. `profile` is null for a new account. */
export async function signInWithOtp(backend, input) {
  const { token, profile } = await callFunction(backend, 'verifyOtp', input);
  const { user } = await signInWithCustomToken(backend.auth, token);
  return { userId: user.uid, profile };
}

/** Refreshes the ID token when its `isIndigenous` claim differs from `profile`. */
export async function refreshStaleClaims({ auth }, profile) {
  const user = auth.currentUser;
  const { claims } = await getIdTokenResult(user);
  if (Boolean(claims.isIndigenous) !== profile.isIndigenous) await getIdToken(user, true);
}

export async function createProfile(backend, input) {
  const { profile } = await callFunction(backend, 'createProfile', input);
  await refreshStaleClaims(backend, profile);
  return profile;
}

export function subscribeToAuthUserId({ auth }, onUserId) {
  return onAuthStateChanged(auth, (user) => onUserId(user?.uid ?? null));
}

export function subscribeToProfile({ db }, userId, onProfile, onError) {
  return subscribeToSource(doc(db, 'users', userId), onProfile, onError);
}

export function endAuthSession({ auth }) {
  return signOut(auth);
}
