import { matchesMarketQuery } from '@mapire/domain/catalogue';
import { useQueryClient } from '@tanstack/react-query';
import {
  defineProductListQuery,
  defineProductSearchQuery,
  PRODUCT_LISTS_QUERY_KEY,
} from '../../../api/catalogue';
import { listCachedItems, usePagedQuery } from '../../../hooks/usePagedQuery';

/**
 * Returns the paged `query` and its `products`. When the server cannot answer a list that was
 * never saved, `products` holds the matches among those of the other lists.
 */
export function useProductList(filter, searchTerms) {
  const queryClient = useQueryClient();
  const query = usePagedQuery(
    searchTerms.length > 0
      ? defineProductSearchQuery(filter, searchTerms)
      : defineProductListQuery(filter),
  );
  if (query.data || !query.error) return { query, products: query.data };

  const savedMatches = listCachedItems(queryClient, PRODUCT_LISTS_QUERY_KEY).filter((product) =>
    matchesMarketQuery(product, filter, searchTerms),
  );
  const matchesById = new Map(savedMatches.map((product) => [product.id, product]));
  return { query, products: [...matchesById.values()] };
}
