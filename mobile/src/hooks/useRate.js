import { isRateStale, selectCurrentRate } from '@mapire/domain/rates';
import { LATEST_RATES_QUERY } from '../api/rates';
import { useLiveQuery } from './useLiveQuery';
import { useServerNow } from './useServerNow';

/**
 * Returns a query whose `data` is the rate in force: undefined while loading, null when there is
 * none. `usdToVes` is null in both cases. Call it once per screen, and pass `usdToVes` to rows.
 */
export function useRate() {
  const query = useLiveQuery(LATEST_RATES_QUERY);
  const now = useServerNow();
  const rate = query.data && selectCurrentRate(query.data, now);
  return {
    ...query,
    data: rate,
    latestRates: query.data,
    usdToVes: rate?.usdToVes ?? null,
    isStale: Boolean(rate) && isRateStale(rate, now),
  };
}
