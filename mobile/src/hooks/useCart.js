import { buildCartLine } from '@mapire/domain/catalogue';
import { useMemo } from 'react';
import { defineProductQuery, defineProductsQuery } from '../api/catalogue';
import { useSaveState, useStoreValue } from '../context/StoreContext';
import {
  acceptCartPrices,
  cartStore,
  putCartItem,
  refreshCartProducts,
  removeCartItems,
  updateCartItem,
} from '../stores/cartStore';
import { useLiveQuery } from './useLiveQuery';

/** Returns stable functions that change the saved cart. */
export function useCartActions() {
  const saveCart = useSaveState(cartStore);
  return useMemo(
    () => ({
      putItem: (product, qty) => saveCart((cart) => putCartItem(cart, product, qty)),
      setQty: (productId, qty) => saveCart((cart) => updateCartItem(cart, productId, { qty })),
      removeItems: (productIds) => saveCart((cart) => removeCartItems(cart, productIds)),
      acceptPrices: () => saveCart(acceptCartPrices),
    }),
    [saveCart],
  );
}

/**
 * Returns `{ data, error, refetch }`, where `data` holds the cart's lines (see `buildCartLine`).
 * They come from storage at once, and follow the server while the screen is focused.
 */
export function useCartLines({ isEnabled = true } = {}) {
  const items = useStoreValue(cartStore, (cart) => cart.items);
  const saveCart = useSaveState(cartStore);
  const productIds = items.map(({ product }) => product.id);

  const productsQuery = useLiveQuery(defineProductsQuery(productIds), {
    isEnabled: isEnabled && items.length > 0,
    onServerData: (products) => saveCart((cart) => refreshCartProducts(cart, productIds, products)),
  });
  const lines = useMemo(() => items.map(buildCartLine), [items]);

  return { ...productsQuery, data: lines };
}

/**
 * Like `useCartLines`, but with a `productId` the only line is `qty` units of that product, which
 * skips the cart. `data` is then undefined while it loads, and empty when it does not exist.
 */
export function usePurchaseLines({ productId, qty } = {}) {
  const cartQuery = useCartLines({ isEnabled: !productId });
  const productQuery = useLiveQuery(defineProductQuery(productId), {
    isEnabled: Boolean(productId),
  });
  const product = productQuery.data;
  const directLines = useMemo(() => {
    if (product === undefined) return undefined;
    return product ? [buildCartLine({ product, qty })] : [];
  }, [product, qty]);

  return productId ? { ...productQuery, data: directLines } : cartQuery;
}
