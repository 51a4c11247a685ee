import { calculateUsdPrice, CART_MAX_LINE_COUNT } from '@mapire/domain/catalogue';
import { replaceEqualDeep } from '@tanstack/react-query';

export const cartStore = {
  name: 'cart',
  scope: 'user',
  version: 1,
  initialState: {
    /** `{ product, qty, acceptedPriceUsdCents }`. The copy of the product serves offline. */
    items: [],
  },
};

export function findCartItem({ items }, productId) {
  return items.find(({ product }) => product.id === productId);
}

export function isCartFull({ items }) {
  return items.length >= CART_MAX_LINE_COUNT;
}

export function updateCartItem({ items }, productId, changes) {
  return {
    items: items.map((item) => (item.product.id === productId ? { ...item, ...changes } : item)),
  };
}

/** Sets the product's line to `qty` units at its current price, so a double tap adds it once. */
export function putCartItem(cart, product, qty) {
  const item = { product, qty, acceptedPriceUsdCents: calculateUsdPrice(product) };
  return findCartItem(cart, product.id)
    ? updateCartItem(cart, product.id, item)
    : { items: [...cart.items, item] };
}

/**
 * Adds the `orderItems` that the cart lacks. `products` are their current documents. The order's
 * price counts as the accepted one, so the cart flags a price that has changed since.
 */
export function addOrderItems(cart, orderItems, products) {
  const newItems = products
    .filter(({ id }) => !findCartItem(cart, id))
    .map((product) => {
      const { qty, unitPriceUsdCents } = orderItems.find((item) => item.productId === product.id);
      return { product, qty, acceptedPriceUsdCents: unitPriceUsdCents };
    });
  return { items: [...cart.items, ...newItems] };
}

export function removeCartItems({ items }, productIds) {
  return { items: items.filter(({ product }) => !productIds.includes(product.id)) };
}

export function acceptCartPrices({ items }) {
  return {
    items: items.map((item) => ({
      ...item,
      acceptedPriceUsdCents: calculateUsdPrice(item.product),
    })),
  };
}

/**
 * Replaces the saved copies of `productIds` with the server's `products`. One that the server no
 * longer has becomes inactive, and an unchanged one keeps its identity for memoised rows.
 */
export function refreshCartProducts({ items }, productIds, products) {
  function refreshItem(item) {
    if (!productIds.includes(item.product.id)) return item;
    const product = products.find(({ id }) => id === item.product.id);
    return { ...item, product: product ?? { ...item.product, active: false } };
  }
  return { items: replaceEqualDeep(items, items.map(refreshItem)) };
}
