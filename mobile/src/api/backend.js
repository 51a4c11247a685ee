import { rejectAfterTimeout } from '@mapire/domain/time';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';

export const REQUEST_TIMEOUT_MS = 20_000;

/** Returns the Firebase services that every other function of api/ takes as `backend`. */
export function createBackend({ firebaseConfig, authPersistence, appName }) {
  const app = initializeApp(firebaseConfig, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence: authPersistence }),
    db: getFirestore(app),
    functions: getFunctions(app),
  };
}

/** Calls a Cloud Function. Use `getRefusal` to tell a refusal from an unknown outcome. */
export async function callFunction({ functions }, name, input) {
  // The SDK's own timeout starts after the token refresh, which can hang too.
  const callable = httpsCallable(functions, name, { timeout: REQUEST_TIMEOUT_MS });
  const { data } = await rejectAfterTimeout(callable(input), REQUEST_TIMEOUT_MS);
  return data;
}

/** On React Native, Firestore cannot detect a reconnect and would back off for up to 90 s. */
export async function restartConnection({ db }) {
  await disableNetwork(db);
  await enableNetwork(db);
}
