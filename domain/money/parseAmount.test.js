import { parseAmount } from './parseAmount.js';

test.each([
  ['90', 9000],
  ['90,50', 9050],
  ['90.5', 9050],
  [',5', 50],
  ['1.234,56', 123456],
  ['1.234', 123400],
  ['1 234,56', 123456],
  ['$ 1,234.56', 123456],
  ['1,234,567', 123456700],
  ['Bs. 12.345.678,90', 1234567890],
  ['Ref. $10,00', 1000],
  ['20$', 2000],
])('parses %p as %d cents', (text, expectedCents) => {
  expect(parseAmount(text)).toBe(expectedCents);
});

test.each(['1,234', '0.123', '-5', '', '$', '1.2.3', '12,34,56', '1e3', '9'.repeat(20)])(
  'rejects %p',
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);
