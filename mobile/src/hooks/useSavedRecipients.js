import { defineRecipientsQuery } from '../api/servicePayments';
import { useUserId } from '../context/UserContext';
import { useLiveQuery } from './useLiveQuery';

/** Returns a query of the saved numbers (`kind` "topup") or contracts ("bill"), by nickname. */
export function useSavedRecipients(kind) {
  return useLiveQuery(defineRecipientsQuery(useUserId(), kind));
}
