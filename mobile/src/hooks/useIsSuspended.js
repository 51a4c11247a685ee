import { useStoreValue } from '../context/StoreContext';
import { getSessionStage, sessionStore } from '../stores/sessionStore';

/** While it is true, only the routes of the "suspended" stage can be opened. */
export function useIsSuspended() {
  return useStoreValue(sessionStore, getSessionStage) === 'suspended';
}
