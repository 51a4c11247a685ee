import { MINUTE_MS } from '@mapire/domain/time';
import { useQuery } from '@tanstack/react-query';
import { fetchAggregates } from '../api/firestore.js';
import { useDependencies } from './useDependencies.js';

/**
 * Computes the `aggregateFields` of a query definition on the server, over its first
 * MAX_AGGREGATED_COUNT documents. Undefined while they load, and null if they could not be loaded.
 */
export function useAggregates({ queryKey, buildSource, aggregateFields }) {
  const { backend } = useDependencies();
  const { data, isError, isPaused } = useQuery({
    queryKey,
    queryFn: () => fetchAggregates(buildSource(backend.db), aggregateFields),
    refetchInterval: MINUTE_MS,
  });
  return !data && (isError || isPaused) ? null : data;
}
