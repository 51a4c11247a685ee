import { getAvailability } from '@mapire/domain/catalogue';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { FieldValue } from 'firebase-admin/firestore';

function getProductRef({ db }, productId) {
  return db.doc(`products/${productId}`);
}

function requireAvailability(product, { productId, qty }) {
  if (!product?.active) {
    throw new RefusalError('order_product_unavailable', `productId ${productId} is not for sale`);
  }
  if (getAvailability(product, qty) !== 'available') {
    throw new RefusalError(
      'order_stock_insufficient',
      `qty ${qty} of productId ${productId} exceeds the stock ${product.stock}`,
      { name: product.name },
    );
  }
}

/** Returns the product of each `{ productId, qty }` line with its `qty`, or refuses. */
export async function getAvailableProducts(transaction, context, lines) {
  const snapshots = await transaction.getAll(
    ...lines.map(({ productId }) => getProductRef(context, productId)),
  );
  return snapshots.map(readDocument).map((product, index) => {
    requireAvailability(product, lines[index]);
    return { ...product, qty: lines[index].qty };
  });
}

function changeStock(transaction, context, items, sign) {
  for (const { productId, qty } of items) {
    const stock = FieldValue.increment(sign * qty);
    transaction.update(getProductRef(context, productId), { stock });
  }
}

export function reserveStock(transaction, context, { items }) {
  changeStock(transaction, context, items, -1);
}

export function releaseStock(transaction, context, { items }) {
  changeStock(transaction, context, items, 1);
}
