import { RefusalError } from '@mapire/domain/errors';
import { createLimitedStorage } from '../../../tests/support/phone/storage';
import { expirePaymentRequest, sendPaymentRequest } from '../api/payments';
import { paymentRequestsStore } from '../stores/paymentRequestsStore';
import { loadStoreRegistry } from '../stores/storeRegistry';
import { createPaymentRequestSender } from './paymentRequests';

jest.mock('../api/payments', () => ({
  expirePaymentRequest: jest.fn(),
  sendPaymentRequest: jest.fn(),
}));

let store;
let sender;

const getSavedRequest = () => store.getState().topup;
const resendRequest = () => sender.resendRequest(getSavedRequest());

beforeEach(async () => {
  const registry = await loadStoreRegistry(createLimitedStorage(), 'user:a:');
  store = registry.getStore(paymentRequestsStore);
  sender = createPaymentRequestSender({ reportError: jest.fn() }, store, 'topup');
  sendPaymentRequest.mockRejectedValueOnce(new Error('timeout'));
  await sender.sendNewRequest('sendTopup', {});
});

describe('a request whose resend is refused', () => {
  beforeEach(() => sendPaymentRequest.mockRejectedValueOnce(new RefusalError('price_changed')));

  test('ends with that refusal once its ID has expired', async () => {
    expirePaymentRequest.mockResolvedValueOnce({ isExpired: true });
    await expect(resendRequest()).toBeRefusedWith('price_changed');
    expect(getSavedRequest()).toBeUndefined();
  });

  test('returns the payment that a delayed copy made meanwhile', async () => {
    expirePaymentRequest.mockResolvedValueOnce({ paymentId: 'payment' });
    expect(await resendRequest()).toEqual({ paymentId: 'payment' });
  });

  test.each([
    ['times out', new Error('timeout')],
    ['is refused', new RefusalError('session_revoked')],
  ])('stays unconfirmed when expiring its ID %s', async (_description, error) => {
    expirePaymentRequest.mockRejectedValueOnce(error);
    expect(await resendRequest()).toBeNull();
    expect(getSavedRequest()).toBeDefined();
  });
});

test('a resend under an expired ID is refused', async () => {
  sendPaymentRequest.mockResolvedValueOnce({ isExpired: true });
  await expect(resendRequest()).toBeRefusedWith('payment_request_expired');
});
