import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/** Returns what every handler receives. `app` defaults to the default Firebase app. */
export function createContext({ providers, app, now = new Date() }) {
  return { db: getFirestore(app), auth: getAuth(app), providers, now };
}
