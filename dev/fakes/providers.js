import { getMediaBaseUrl } from '../environment.js';
import { createFakeMediaStore } from './mediaStore.js';
import { createFakeOtpSender } from './otpSender.js';
import { createFakePaymentProviders } from './paymentProviders.js';
import { createFakePushGateway } from './pushGateway.js';

/** Returns a fake for every provider of `createFunctions`. */
export function createFakeProviders({ db, environment, onOtp }) {
  const otpSender = createFakeOtpSender(onOtp);
  return {
    getOtpHashKey: () => 'dev-otp-hash-key',
    emailOtpSender: otpSender,
    smsOtpSender: otpSender,
    pushGateway: createFakePushGateway(),
    mediaStore: createFakeMediaStore(getMediaBaseUrl(environment)),
    ...createFakePaymentProviders(db),
  };
}
