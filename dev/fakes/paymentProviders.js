import { createFakeBillProvider } from './billProvider.js';
import { createFakePaymentGateway } from './paymentGateway.js';
import { createFakeRateSource } from './rateSource.js';
import { createFakeTopupProvider } from './topupProvider.js';

export function createFakePaymentProviders(db) {
  return {
    paymentGateway: createFakePaymentGateway(db),
    topupProvider: createFakeTopupProvider(db),
    billProvider: createFakeBillProvider(db),
    rateSource: createFakeRateSource(),
  };
}
