import { useQuery } from '@tanstack/react-query';
import { fetchAccountSummaries } from '../../../api/admin.js';
import { useDependencies } from '../../../hooks/useDependencies.js';

/** A query whose data maps each of `userIds` to its summary, or to null for a deleted account. */
export function useAccountSummaries(userIds = []) {
  const { backend } = useDependencies();
  const uniqueIds = [...new Set(userIds)].filter(Boolean).sort();
  return useQuery({
    queryKey: ['accountSummaries', uniqueIds],
    queryFn: () => fetchAccountSummaries(backend, uniqueIds),
    enabled: uniqueIds.length > 0,
    networkMode: 'always',
    retry: 1,
  });
}
