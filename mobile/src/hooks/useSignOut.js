import { rejectAfterTimeout } from '@mapire/domain/time';
import { unregisterPushToken } from '../api/pushTokens';
import { useDependencies } from '../context/DependenciesContext';
import { useIsOffline } from '../context/NetworkContext';
import { useSaveState, useStoreValue } from '../context/StoreContext';
import { endSession, sessionStore } from '../stores/sessionStore';

const UNREGISTER_TIMEOUT_MS = 4000;

/** Returns a function that ends the session. Unsent items stay for the same user's next session. */
export function useSignOut() {
  const { backend, reportError } = useDependencies();
  const isOffline = useIsOffline();
  const pushToken = useStoreValue(sessionStore, (session) => session.pushToken);
  const saveSession = useSaveState(sessionStore);

  return async function signOut() {
    if (pushToken && !isOffline) {
      // Sign-out must work without the server. The phone also invalidates the token itself.
      await rejectAfterTimeout(
        unregisterPushToken(backend, pushToken),
        UNREGISTER_TIMEOUT_MS,
      ).catch(reportError);
    }
    await saveSession((session) => endSession(session, 'signedOut'));
  };
}
