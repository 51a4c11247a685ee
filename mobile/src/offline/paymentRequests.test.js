import { RefusalError } from '@mapire/domain/errors';
import { createLimitedStorage } from '../../../tests/support/phone/storage';
import { sendPaymentRequest } from '../api/payments';
import { paymentRequestsStore } from '../stores/paymentRequestsStore';
import { loadStoreRegistry } from '../stores/storeRegistry';
import { createPaymentRequestSender } from './paymentRequests';

jest.mock('../api/payments', () => ({ sendPaymentRequest: jest.fn() }));

let store;
let sender;

const getSavedRequest = () => store.getState().topup;

beforeEach(async () => {
  const registry = await loadStoreRegistry(createLimitedStorage(), 'user:a:');
  store = registry.getStore(paymentRequestsStore);
  sender = createPaymentRequestSender({ reportError: jest.fn() }, store, 'topup');
  sendPaymentRequest.mockRejectedValueOnce(new Error('timeout'));
  await sender.sendNewRequest('sendTopup', {});
});

test.each(['rate_limited', 'session_revoked', 'account_suspended', 'profile_required'])(
  'a request with a lost reply stays unconfirmed when its resend is refused with %s',
  async (reason) => {
    sendPaymentRequest.mockRejectedValueOnce(new RefusalError(reason));
    expect(await sender.resendRequest(getSavedRequest())).toBeNull();
    expect(getSavedRequest()).toBeDefined();
  },
);

test('a request with a lost reply ends when the handler refuses its resend', async () => {
  sendPaymentRequest.mockRejectedValueOnce(new RefusalError('price_changed'));
  await expect(sender.resendRequest(getSavedRequest())).toBeRefusedWith('price_changed');
  expect(getSavedRequest()).toBeUndefined();
});
