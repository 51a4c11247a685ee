import { formatPhoneNumber, getPhoneNumberErrorReason, parsePhoneNumber } from './phoneNumber.js';

test.each([
  '0414-5550123',
  '+58 414 555 01 23',
  '4145550123',
  '+58 0414 5550123',
  '584145550123',
  '0058 414 5550123',
  '(0414) 555.01.23',
  '\u202a+58\u00a0414\u2011555\u20110123\u202c',
])('parses %p', (text) => {
  expect(parsePhoneNumber(text)).toBe('+584145550123');
});

test.each(['412', '414', '416', '422', '424', '426'])('accepts the mobile prefix 0%s', (prefix) => {
  expect(parsePhoneNumber(`0${prefix} 5550123`)).toBe(`+58${prefix}5550123`);
});

test.each([
  ['0413-5550123', 'phone_prefix_invalid'],
  ['0212-5550123', 'phone_prefix_invalid'],
  ['0414-555012', 'phone_length_invalid'],
  ['0414-55501234', 'phone_length_invalid'],
  ['+41 45550123', 'phone_foreign'],
  ['0414-555O123', 'phone_characters_invalid'],
  ['  ', 'phone_required'],
])('rejects %p with %s', (text, expectedReason) => {
  expect(parsePhoneNumber(text)).toBeNull();
  expect(getPhoneNumberErrorReason(text)).toBe(expectedReason);
});

test('formats a number in the national style', () => {
  expect(formatPhoneNumber('+584145550123')).toBe('0414-555 01 23');
});
