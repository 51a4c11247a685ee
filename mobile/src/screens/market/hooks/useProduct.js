import { useQueryClient } from '@tanstack/react-query';
import { defineProductQuery, PRODUCT_LISTS_QUERY_KEY } from '../../../api/catalogue';
import { useStoreValue } from '../../../context/StoreContext';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { listCachedItems } from '../../../hooks/usePagedQuery';
import { cartStore, findCartItem } from '../../../stores/cartStore';

/** A live product that starts from the copy in the cart or the grid, so it also opens offline. */
export function useProduct(productId) {
  const queryClient = useQueryClient();
  const query = useLiveQuery(defineProductQuery(productId));
  const cartCopy = useStoreValue(cartStore, (cart) => findCartItem(cart, productId)?.product);
  if (query.data !== undefined) return query;

  const listedProducts = listCachedItems(queryClient, PRODUCT_LISTS_QUERY_KEY);
  return { ...query, data: listedProducts.find(({ id }) => id === productId) ?? cartCopy };
}
