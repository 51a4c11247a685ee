import { getAmountErrorReason } from './amountSchemas.js';
import { calculateVesPrice, calculateWalletCredit, calculateWalletDebit } from './conversions.js';
import { formatRate, formatShortVes, formatUsd, formatVes } from './moneyFormats.js';

test.each([
  [{ priceUsdCents: 1000, discountPct: 10, usdToVes: '40.00' }, 36_000],
  [{ priceUsdCents: 1999, discountPct: 25, usdToVes: '950.7704' }, 1_425_443],
  [{ priceUsdCents: 29, discountPct: 50, usdToVes: '1' }, 15],
  [{ priceUsdCents: 100, discountPct: 0, usdToVes: '1.005' }, 101],
])('the price %j is %d VES cents', (input, expectedVesCents) => {
  expect(calculateVesPrice(input)).toBe(expectedVesCents);
});

test.each([
  [200_000, '950.7704', 211, 210],
  [200_000, '40.00', 5000, 5000],
  [33, '1.1', 30, 30],
  [1, '950.7704', 1, 0],
])('%d VES cents at %s debit %d and credit %d', (vesCents, usdToVes, ...expectedUsdCents) => {
  expect([
    calculateWalletDebit(vesCents, usdToVes),
    calculateWalletCredit(vesCents, usdToVes),
  ]).toEqual(expectedUsdCents);
});

test.each([
  ['Bs. 12.345.678,90', formatVes, 1_234_567_890],
  ['Bs. 0,05', formatVes, 5],
  ['Bs. 2.000', formatShortVes, 200_000],
  ['Bs. 2.000,50', formatShortVes, 200_050],
  ['−$2,11', formatUsd, -211],
  ['Bs. 1.050,7704', formatRate, '1050.7704'],
  ['Bs. 947,1520', formatRate, '947.152'],
  ['Bs. 40,00', formatRate, '40.0000'],
])('formats %s', (expectedText, formatValue, value) => {
  expect(formatValue(value)).toBe(expectedText);
});

test.each([
  [' ', 'amount_required'],
  ['-5', 'amount_negative'],
  ['1,234', 'amount_ambiguous'],
  ['9'.repeat(20), 'amount_too_large'],
  ['diez', 'amount_invalid'],
])('the typed amount %p gets the message %s', (text, expectedReason) => {
  expect(getAmountErrorReason(text)).toBe(expectedReason);
});
