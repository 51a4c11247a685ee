import { randomUUID } from 'node:crypto';
import { readDocument, readDocuments } from '@mapire/domain/documents';
import { findOrCreateAccount } from '@mapire/functions/src/accounts/findOrCreateAccount.js';
import { runCallable } from '@mapire/functions/src/core/runCallable.js';
import { createContext } from '@mapire/functions/src/createContext.js';
import * as definitions from '@mapire/functions/src/definitions.js';
import { openWallet } from '@mapire/functions/src/wallet/wallet.js';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST, PROJECT_ID } from '../environment.js';
import { createFakeProviders } from '../fakes/providers.js';

// After a lock timeout the emulator can close a transaction with an error that, unlike deployed
// Firestore's, the SDK does not retry.
async function retryLockTimeouts(sendRequest, remainingRetryCount = 3) {
  try {
    return await sendRequest();
  } catch (error) {
    if (remainingRetryCount === 0 || !error.message.includes('Transaction is invalid or closed'))
      throw error;
    return retryLockTimeouts(sendRequest, remainingRetryCount - 1);
  }
}

/**
 * Connects the Admin SDK to the emulators and runs the real function handlers in this process,
 * with fake providers. The seed and the tests use it.
 */
export function createServerClient(environment, projectId = PROJECT_ID) {
  const firestoreHost = `${LOOPBACK_HOST}:${environment.ports.firestore}`;
  const authHost = `${LOOPBACK_HOST}:${environment.ports.auth}`;
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: firestoreHost,
    FIREBASE_AUTH_EMULATOR_HOST: authHost,
    METADATA_SERVER_DETECTION: 'none',
  });

  const app = initializeApp({ projectId }, randomUUID());
  const db = getFirestore(app);
  const auth = getAuth(app);
  const providers = createFakeProviders({ db, environment });

  /** `overrides.now` sets the server's time, and `overrides.providers` replaces some providers. */
  const buildContext = (overrides = {}) =>
    createContext({
      app,
      providers: { ...providers, ...overrides.providers },
      now: new Date(overrides.now ?? Date.now()),
    });

  return {
    db,
    auth,
    providers,
    buildContext,
    /** Calls a callable as `user` (`{ uid, claims }`), or signed out when `user` is null. */
    call(name, user, data, overrides) {
      const request = { auth: user && { uid: user.uid, token: user.claims }, data };
      return retryLockTimeouts(() =>
        runCallable(name, definitions[name], request, buildContext(overrides)),
      );
    },
    findOrCreateAccount: (contact) => findOrCreateAccount(buildContext(), contact),
    addWalletEntry: (user, entry, overrides) =>
      db.runTransaction(async (transaction) =>
        (await openWallet(transaction, buildContext(overrides), user.uid)).addEntry(entry),
      ),
    runJob: (name, overrides) => definitions[name].handler(buildContext(overrides)),
    getDocument: async (documentPath) => readDocument(await db.doc(documentPath).get()),
    listDocuments: async (collectionPath) =>
      readDocuments(await db.collection(collectionPath).get()),
    async clearData() {
      await fetch(
        `http://${firestoreHost}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
        { method: 'DELETE' },
      );
      await fetch(`http://${authHost}/emulator/v1/projects/${projectId}/accounts`, {
        method: 'DELETE',
      });
    },
    async close() {
      await db.terminate();
      await deleteApp(app);
    },
  };
}
