import { MINUTE_MS } from '@mapire/domain/time';
import { useQuery } from '@tanstack/react-query';
import { fetchCount } from '../api/firestore.js';
import { useDependencies } from './useDependencies.js';

/** Counts the documents of a query definition on the server. Undefined until it is known. */
export function useCount({ queryKey, buildSource }) {
  const { backend } = useDependencies();
  return useQuery({
    queryKey: [...queryKey, 'count'],
    queryFn: () => fetchCount(buildSource(backend.db)),
    refetchInterval: MINUTE_MS,
  }).data;
}
