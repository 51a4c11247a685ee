import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { buildOrderLink, formatOrderTitle } from '@mapire/domain/orders';

export function getOrderRef({ db }, orderId) {
  return db.doc(`orders/${orderId}`);
}

export function getInstalmentRef({ db }, orderId, index) {
  return db.doc(`orders/${orderId}/instalments/${index}`);
}

/** Returns the fields with which a wallet transaction or a payment points to `order`. */
export function describeOrder(order) {
  return { subtitle: formatOrderTitle(order), deepLink: buildOrderLink(order.id) };
}

export async function findOrder(transaction, context, orderId) {
  return readDocument(await transaction.get(getOrderRef(context, orderId)));
}

// Another user's order is refused exactly like one that does not exist.
function buildNotFoundError(orderId) {
  return new RefusalError('order_not_found', `orderId ${orderId} was not found`);
}

/** Reads any user's order `input.orderId`. */
export async function getOrderForStaff(transaction, context) {
  const order = await findOrder(transaction, context, context.input.orderId);
  if (!order) throw buildNotFoundError(context.input.orderId);
  return order;
}

/** Reads the caller's order `input.orderId`. */
export async function getOwnOrder(transaction, context) {
  const order = await findOrder(transaction, context, context.input.orderId);
  if (order?.userId !== context.caller.uid) throw buildNotFoundError(context.input.orderId);
  return order;
}

export function updateOrder(transaction, context, order, changes) {
  transaction.update(getOrderRef(context, order.id), { ...changes, updatedAt: context.now });
}

/** An order has at most one payment, its own or an instalment's, whose outcome is unknown. */
export function requireNoPendingPayment({ id, pendingPaymentId }) {
  if (pendingPaymentId) {
    throw new RefusalError('payment_pending', `order ${id} awaits payment ${pendingPaymentId}`);
  }
}
