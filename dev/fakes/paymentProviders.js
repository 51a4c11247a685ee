export function createFakePaymentProviders() {
  return {};
}
