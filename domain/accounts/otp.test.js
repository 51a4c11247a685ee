import { extractOtpDigits, requestOtpSchema } from './otp.js';

test.each([
  ['482', '482'],
  ['482 913', '482913'],
  ['Vence en 10 minutos. Tu código de Mapire es 482913.', '482913'],
  ['4829137', '482913'],
])('extracts the digits of %p', (text, expectedDigits) => {
  expect(extractOtpDigits(text)).toBe(expectedDigits);
});

test('normalises the case and spaces of an e-mail address', () => {
  expect(requestOtpSchema.parse({ phoneOrEmail: ' Maria@Correo.COM ' })).toEqual({
    phoneOrEmail: 'maria@correo.com',
  });
});

test.each([
  'maria@correo',
  'maria@correo.com, otro@correo.com',
  'maria@correo.com\nBcc: otro@correo.com',
])('rejects the e-mail address %p', (phoneOrEmail) => {
  expect(requestOtpSchema.safeParse({ phoneOrEmail }).error.issues[0].message).toBe(
    'email_invalid',
  );
});
