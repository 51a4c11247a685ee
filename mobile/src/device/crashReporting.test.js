import { init } from '@sentry/react-native';
import { startCrashReporting } from './crashReporting';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

function prepareEvent(event) {
  startCrashReporting('https://key@sentry.test/1');
  return init.mock.lastCall[0].beforeSend(event);
}

beforeEach(() => init.mockClear());

test('does not start Sentry without a DSN', () => {
  startCrashReporting(undefined);
  expect(init).not.toHaveBeenCalled();
});

test.each([
  ['no account for maria@correo.com', 'no account for [redacted]'],
  ['phone 0414-555 01 23 is invalid', 'phone [redacted] is invalid'],
  ['nationalId V-12.345.678 is in use', 'nationalId V-[redacted] is in use'],
  ['PUT https://media.test/users/abc/a.jpg returned 500', 'PUT [redacted] returned 500'],
])('redacts %p', (value, expectedValue) => {
  expect(prepareEvent({ exception: { values: [{ value }] } }).exception.values[0].value).toBe(
    expectedValue,
  );
});

test("drops the user, the extra data and the phone's name", () => {
  const event = {
    user: { id: 'abc' },
    extra: { note: 'texto' },
    contexts: { device: { name: 'Teléfono de María', model: 'A03' } },
  };
  expect(prepareEvent(event)).toEqual({ contexts: { device: { model: 'A03' } } });
});
