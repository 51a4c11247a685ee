import { MINUTE_MS } from '@mapire/domain/time';
import { useCallableQuery } from '../../../hooks/useCallableQuery.js';

/** The figures of the last `dayCount` days. The server recounts them every minute. */
export function useReportStatistics(dayCount) {
  return useCallableQuery(
    'getReportStatistics',
    { dayCount },
    { staleTime: MINUTE_MS, refetchInterval: MINUTE_MS },
  );
}
