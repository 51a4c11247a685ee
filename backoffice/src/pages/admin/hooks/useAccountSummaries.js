import { keepPreviousData } from '@tanstack/react-query';
import { useCallableQuery } from '../../../hooks/useCallableQuery.js';

/** A query whose data maps each of `userIds` to its summary, or to null for a deleted account. */
export function useAccountSummaries(userIds = []) {
  const uniqueIds = [...new Set(userIds)].filter(Boolean).sort();
  return useCallableQuery(
    'describeAccounts',
    { userIds: uniqueIds },
    // The other names stay on screen when a row joins or leaves a live table.
    { enabled: uniqueIds.length > 0, placeholderData: keepPreviousData },
  );
}
