import { getRefusal } from '@mapire/domain/errors';

expect.extend({
  /** `await expect(promise).toBeRefusedWith('otp_expired')` */
  async toBeRefusedWith(promise, expectedReason) {
    const outcome = await promise.then(
      () => 'success',
      (error) => getRefusal(error)?.reason ?? error.stack,
    );
    return {
      pass: outcome === expectedReason,
      message: () => `Expected refusal: ${expectedReason}\nReceived: ${outcome}`,
    };
  },
});
