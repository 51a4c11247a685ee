/** Returns the deep link of the order's screen in the app. */
export function buildOrderLink(orderId) {
  return `/orders/${orderId}`;
}
