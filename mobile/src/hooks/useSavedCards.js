import { defineSavedCardsQuery } from '../api/payments';
import { useUserId } from '../context/UserContext';
import { useLiveQuery } from './useLiveQuery';

/** Returns a query of `{ id, card }` objects. The payment sheet preselects the first. */
export function useSavedCards() {
  return useLiveQuery(defineSavedCardsQuery(useUserId()));
}
