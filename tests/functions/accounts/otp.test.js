import { createHash } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@mapire/domain/time';
import { callAccountAction } from '../../../dev/seed/adminActions.js';
import { collectOutcomes, repeatInParallel, setUpServer } from '../../support/server.js';
import { createCitizen, createStaff } from '../../support/users.js';

const server = setUpServer();

const CONTACT = '+584145550123';
const START = Date.parse('2027-01-08T12:00:00Z');

const requestOtp = (now = START, phoneOrEmail = CONTACT) =>
  server.call('requestOtp', null, { phoneOrEmail }, { now });
const verifyOtp = (code, { now = START, ...input } = {}) =>
  server.call('verifyOtp', null, { phoneOrEmail: CONTACT, code, ...input }, { now });
const buildWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function requestCode(now) {
  await requestOtp(now);
  return server.providers.smsOtpSender.getLatestCode(CONTACT);
}

async function failAttempts(code, count) {
  for (let index = 0; index < count; index += 1)
    await collectOutcomes([verifyOtp(buildWrongCode(code))]);
}

describe('requestOtp', () => {
  test('sends a six-digit code', async () => {
    expect(await requestCode()).toMatch(/^\d{6}$/);
  });

  test('stores neither the code, its plain hash nor the contact', async () => {
    const code = await requestCode();
    const storedValues = Object.values((await server.listDocuments('otpChallenges'))[0]);
    const secrets = [code, CONTACT, createHash('sha256').update(code).digest('hex')];
    expect(storedValues.filter((value) => secrets.includes(value))).toEqual([]);
  });

  test('answers the same whether or not an account exists', async () => {
    const { contact } = await createCitizen(server);
    expect(await requestOtp(START, contact)).toEqual(await requestOtp());
  });

  test('refuses a second code within the resend delay', async () => {
    await requestOtp();
    await expect(requestOtp(START + MINUTE_MS - 1)).toBeRefusedWith('otp_resend_too_soon');
  });

  test('refuses the sixth code for one contact in an hour', async () => {
    for (let index = 0; index < 5; index += 1) await requestOtp(START + index * MINUTE_MS);
    await expect(requestOtp(START + 5 * MINUTE_MS)).toBeRefusedWith('rate_limited');
  });

  test('refuses the eleventh code for one contact in a day', async () => {
    for (let index = 0; index < 10; index += 1) await requestOtp(START + index * HOUR_MS);
    await expect(requestOtp(START + 10 * HOUR_MS)).toBeRefusedWith('rate_limited');
  });

  test('refuses a new contact once the overall limit is used up', async () => {
    await Promise.all(
      repeatInParallel(20, (shardIndex) =>
        server.db
          .doc(`rateLimits/otpGlobal_phone_${shardIndex}_${START + HOUR_MS}`)
          .set({ count: 1000 }),
      ),
    );
    await expect(requestOtp()).toBeRefusedWith('rate_limited');
  });

  test('refuses a phone number when no SMS sender is configured', async () => {
    const request = server.call(
      'requestOtp',
      null,
      { phoneOrEmail: CONTACT },
      { providers: { smsOtpSender: undefined } },
    );
    await expect(request).toBeRefusedWith('provider_not_configured');
  });

  test('allows a new request at once after a failed delivery', async () => {
    const providers = { smsOtpSender: { send: () => Promise.reject(new Error('unreachable')) } };
    await expect(
      server.call('requestOtp', null, { phoneOrEmail: CONTACT }, { providers, now: START }),
    ).toBeRefusedWith('otp_delivery_failed');
    expect(await requestOtp()).toEqual({ retryAfterSeconds: 60 });
  });
});

describe('verifyOtp', () => {
  test('returns a token and no profile for a new account', async () => {
    expect(await verifyOtp(await requestCode())).toEqual({
      token: expect.any(String),
      profile: null,
      suspension: null,
    });
  });

  test('returns the suspension of a suspended account', async () => {
    const user = { uid: await server.findOrCreateAccount(CONTACT) };
    const admin = await createStaff(server, 'admin');
    await callAccountAction(server, admin, 'suspendAccount', user, { note: 'Estafa comprobada.' });

    const { suspension } = await verifyOtp(await requestCode());
    expect(suspension).toEqual({ note: 'Estafa comprobada.', appeal: null });
  });

  test('uses one account however the number is typed', async () => {
    await verifyOtp(await requestCode());
    await verifyOtp(await requestCode(START + MINUTE_MS), { phoneOrEmail: '0414 555.01.23' });
    expect(await server.listDocuments('accounts')).toMatchObject([{ phone: CONTACT, roles: [] }]);
  });

  test('depends on the hash key', async () => {
    const input = { phoneOrEmail: CONTACT, code: await requestCode() };
    await expect(
      server.call('verifyOtp', null, input, {
        now: START,
        providers: { getOtpHashKey: () => 'other' },
      }),
    ).toBeRefusedWith('otp_expired');
  });

  test('accepts a code just under 10 minutes old', async () => {
    expect(
      await verifyOtp(await requestCode(), { now: START + 10 * MINUTE_MS - 1 }),
    ).toHaveProperty('token');
  });

  test('refuses a code that is 10 minutes old', async () => {
    await expect(verifyOtp(await requestCode(), { now: START + 10 * MINUTE_MS })).toBeRefusedWith(
      'otp_expired',
    );
  });

  test('refuses a code that has been used', async () => {
    const code = await requestCode();
    await verifyOtp(code);
    await expect(verifyOtp(code)).toBeRefusedWith('otp_expired');
  });

  test('accepts a used code again only under the same requestId', async () => {
    const code = await requestCode();
    await verifyOtp(code, { requestId: 'first' });
    expect(await verifyOtp(code, { requestId: 'first' })).toHaveProperty('token');
    await expect(verifyOtp(code, { requestId: 'second' })).toBeRefusedWith('otp_expired');
  });

  test('accepts the right code on the fifth attempt', async () => {
    const code = await requestCode();
    await failAttempts(code, 4);
    expect(await verifyOtp(code)).toHaveProperty('token');
  });

  test('refuses the right code after five wrong ones', async () => {
    const code = await requestCode();
    await failAttempts(code, 5);
    await expect(verifyOtp(code)).toBeRefusedWith('otp_attempts_exceeded');
  });

  test('counts each of five parallel guesses', async () => {
    const code = await requestCode();
    await collectOutcomes(repeatInParallel(5, () => verifyOtp(buildWrongCode(code))));
    await expect(verifyOtp(code)).toBeRefusedWith('otp_attempts_exceeded');
  });
});
