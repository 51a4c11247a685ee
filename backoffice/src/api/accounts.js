import {
  getIdTokenResult,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { doc } from 'firebase/firestore';

export function signInWithToken({ auth }, token) {
  return signInWithCustomToken(auth, token);
}

export function subscribeToAuthUserId({ auth }, onUserId) {
  return onAuthStateChanged(auth, (user) => onUserId(user?.uid ?? null));
}

/** Returns when the current session began. */
export async function fetchAuthTimeSeconds({ auth }) {
  return (await getIdTokenResult(auth.currentUser)).claims.auth_time;
}

export function endAuthSession({ auth }) {
  return signOut(auth);
}

export function defineAccountQuery(userId) {
  return { queryKey: ['account', userId], buildSource: (db) => doc(db, 'accounts', userId) };
}
