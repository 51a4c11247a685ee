/** Returns the deep link of the payment's receipt in the app. */
export function buildPaymentLink(paymentId) {
  return `/payments/${paymentId}`;
}
