import { useStoreValue } from '../context/StoreContext';
import { sessionStore } from '../stores/sessionStore';

/** Returns the signed-in user's profile. It is never null on a screen of the main navigator. */
export function useProfile() {
  return useStoreValue(sessionStore, (state) => state.profile);
}
