import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';

export function createBackend(firebaseConfig) {
  const app = initializeApp(firebaseConfig);
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  return { auth, db: getFirestore(app), functions: getFunctions(app) };
}

export async function callFunction({ functions }, name, input) {
  return (await httpsCallable(functions, name)(input)).data;
}
