import { MINUTE_MS } from '@mapire/domain/time';
import { useQuery } from '@tanstack/react-query';
import { fetchAggregates } from '../api/firestore.js';
import { useDependencies } from './useDependencies.js';

/**
 * Computes the `aggregateFields` of a query definition on the server, over its first
 * MAX_AGGREGATED_COUNT documents. Undefined until they are known.
 */
export function useAggregates({ queryKey, buildSource, aggregateFields }) {
  const { backend } = useDependencies();
  return useQuery({
    queryKey,
    queryFn: () => fetchAggregates(buildSource(backend.db), aggregateFields),
    refetchInterval: MINUTE_MS,
  }).data;
}
