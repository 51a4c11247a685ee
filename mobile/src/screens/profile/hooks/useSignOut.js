import { endAuthSession } from '../../../api/accounts';
import { unregisterPushToken } from '../../../api/pushTokens';
import { useDependencies } from '../../../context/DependenciesContext';
import { useIsOffline } from '../../../context/NetworkContext';
import { useSaveState, useStoreValue } from '../../../context/StoreContext';
import { useQueryCache, useWriteQueue } from '../../../context/UserContext';
import { sessionStore } from '../../../stores/sessionStore';
import { rejectAfterTimeout } from '../../../utils/rejectAfterTimeout';

const UNREGISTER_TIMEOUT_MS = 4000;

/** Returns a function that ends the session. Unsent items stay for the same user's next session. */
export function useSignOut() {
  const { backend, reportError } = useDependencies();
  const isOffline = useIsOffline();
  const queryCache = useQueryCache();
  const writeQueue = useWriteQueue();
  const pushToken = useStoreValue(sessionStore, (state) => state.pushToken);
  const saveSession = useSaveState(sessionStore);

  return async function signOut() {
    writeQueue.stop();
    if (pushToken && !isOffline) {
      // Sign-out must work without the server. The next registration takes the token over.
      await rejectAfterTimeout(
        unregisterPushToken(backend, pushToken),
        UNREGISTER_TIMEOUT_MS,
      ).catch(reportError);
    }
    await queryCache.eraseCache();
    await saveSession(sessionStore.initialState);
    await endAuthSession(backend);
  };
}
