export const MAX_ORDER_LINES = 50;
export const MAX_ITEM_QTY = 999;

/** Returns one `{ productId, qty }` per product, in order of first appearance. */
export function mergeOrderLines(lines) {
  const qtyByProductId = new Map();
  for (const { productId, qty } of lines) {
    qtyByProductId.set(productId, (qtyByProductId.get(productId) ?? 0) + qty);
  }
  return [...qtyByProductId].map(([productId, qty]) => ({ productId, qty }));
}
