import { defineProductQuery, PRODUCT_LISTS_QUERY_KEY } from '../../../api/catalogue';
import { useStoreValue } from '../../../context/StoreContext';
import { useListedDocument } from '../../../hooks/useListedDocument';
import { cartStore, findCartItem } from '../../../stores/cartStore';

/** A live product that starts from the copy in the grid or the cart, so it also opens offline. */
export function useProduct(productId) {
  const query = useListedDocument(
    defineProductQuery(productId),
    PRODUCT_LISTS_QUERY_KEY,
    productId,
  );
  const cartCopy = useStoreValue(cartStore, (cart) => findCartItem(cart, productId)?.product);
  return query.data === undefined ? { ...query, data: cartCopy } : query;
}
