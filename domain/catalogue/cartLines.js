import { MAX_ITEM_QTY } from '../orders/orderLines.js';
import { calculateOrderTotals } from '../orders/orderTotals.js';
import { calculateUsdPrice } from './products.js';

/** One Firestore `in` query, which takes 30 values, keeps the whole cart current. */
export const CART_MAX_LINE_COUNT = 30;

/** Returns how many units of `product` one cart line can hold. */
export function getMaxQty(product) {
  return product.active ? Math.min(product.stock, MAX_ITEM_QTY) : 0;
}

/** Returns "unavailable", "sold_out", "insufficient_stock" or "available". */
export function getAvailability(product, qty = 1) {
  if (!product.active) return 'unavailable';
  if (product.stock === 0) return 'sold_out';
  return qty > product.stock ? 'insufficient_stock' : 'available';
}

/**
 * Compares a cart item with its current `product`. `acceptedPriceUsdCents` is the discounted unit
 * price that the user last agreed to; `previousPriceUsdCents` is set while it differs.
 */
export function buildCartLine({ product, qty, acceptedPriceUsdCents = null }) {
  const isSamePrice = acceptedPriceUsdCents === calculateUsdPrice(product);
  return {
    productId: product.id,
    product,
    qty,
    availability: getAvailability(product, qty),
    previousPriceUsdCents: isSamePrice ? null : acceptedPriceUsdCents,
  };
}

export function countUnits(lines) {
  return lines.reduce((unitCount, { qty }) => unitCount + qty, 0);
}

/**
 * Returns the order items and totals of the lines that are still on sale, before any code or points.
 * `isAvailable` is true when every line can be bought in its quantity.
 */
export function summarizeCart(lines, usdToVes) {
  const items = lines
    .filter(({ product }) => getMaxQty(product) > 0)
    .map(({ product, qty }) => ({ ...product, qty }));
  const { totalUsdCents, totalVesCents, lineTotalsUsdCents } = calculateOrderTotals({
    items,
    usdToVes,
  });

  return {
    items: items.map((item, index) => ({ ...item, lineTotalUsdCents: lineTotalsUsdCents[index] })),
    unitCount: countUnits(items),
    totalUsdCents,
    totalVesCents,
    isAvailable: lines.every(({ availability }) => availability === 'available'),
  };
}
