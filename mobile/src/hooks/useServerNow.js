import { useStoreValue } from '../context/StoreContext';
import { serverClockStore } from '../stores/serverClockStore';
import { useNow } from './useNow';

/** Like `useNow`, corrected by the server's time in the last reply to a payment request. */
export function useServerNow(intervalMs) {
  return useNow(intervalMs) + useStoreValue(serverClockStore, (state) => state.offsetMs);
}
