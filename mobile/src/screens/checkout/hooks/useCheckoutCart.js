import { defineCoverageQuery, defineMerchantsQuery } from '../../../api/catalogue';
import { defineNextInstalmentQuery } from '../../../api/orders';
import { useUserId } from '../../../context/UserContext';
import { usePurchaseLines } from '../../../hooks/useCart';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useRate } from '../../../hooks/useRate';
import { useServerNow } from '../../../hooks/useServerNow';
import { useWallet } from '../../../hooks/useWallet';

/**
 * Returns one live query of everything that decides an order. Its `data` is undefined until every
 * part has loaded, and null when there is nothing to buy.
 */
export function useCheckoutCart(directPurchase) {
  const lines = usePurchaseLines(directPurchase);
  const products = (lines.data ?? []).map(({ product, qty }) => ({ ...product, qty }));
  const merchantIds = products.map(({ merchantId }) => merchantId);
  const merchants = useLiveQuery(defineMerchantsQuery(merchantIds), {
    isEnabled: merchantIds.length > 0,
  });
  const coverage = useLiveQuery(defineCoverageQuery());
  const instalments = useLiveQuery(defineNextInstalmentQuery(useUserId()));
  const wallet = useWallet();
  const rate = useRate();
  const now = useServerNow();

  if (lines.data?.length === 0) return { data: null };

  const loadingQueries = [
    lines,
    lines.data && merchants,
    coverage,
    instalments,
    wallet,
    rate,
  ].filter((query) => query && query.data === undefined);
  if (loadingQueries.length > 0) {
    return {
      data: undefined,
      error: loadingQueries.find(({ error }) => error)?.error,
      refetch: () => Promise.all(loadingQueries.map(({ refetch }) => refetch())),
    };
  }

  return {
    data: {
      products,
      merchants: merchants.data,
      coverage: coverage.data,
      nextInstalment: instalments.data[0],
      wallet: wallet.data,
      usdToVes: rate.usdToVes,
      unavailableProduct: lines.data.find(({ availability }) => availability !== 'available')
        ?.product,
      now,
    },
  };
}
