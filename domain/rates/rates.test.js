import { HOUR_MS } from '../time/index.js';
import { isRateStale, selectCurrentRate } from './currentRate.js';
import { formatRateChange } from './rateChange.js';
import { rateFormSchema } from './rateSchemas.js';

// 21:30 on 8 January in Caracas, when the UTC date is already the 9th.
const NOW = Date.parse('2027-01-09T01:30:00Z');

const parseTypedRate = (text) => rateFormSchema.shape.usdToVes.safeParse(text);

test("the current rate is not tomorrow's", () => {
  const rates = [{ date: '2027-01-09' }, { date: '2027-01-08' }, { date: '2027-01-07' }];
  expect(selectCurrentRate(rates, NOW)).toBe(rates[1]);
});

test('there is no current rate when every value date is ahead', () => {
  expect(selectCurrentRate([{ date: '2027-01-09' }], NOW)).toBeNull();
});

test.each([
  ['2027-01-08', 24, false],
  ['2027-01-08', 25, true],
  ['2027-01-07', 1, true],
])('a rate of %s fetched %d hours ago has isStale %p', (date, ageInHours, expectedIsStale) => {
  expect(isRateStale({ date, fetchedAt: NOW - ageInHours * HOUR_MS }, NOW)).toBe(expectedIsStale);
});

test.each([
  ['950,7704', '950.7704'],
  [' Bs. 950.7704 ', '950.7704'],
  ['950,77040000', '950.7704'],
  ['950,770', '950.7700'],
  ['1.050,25', '1050.2500'],
  ['1,050.25', '1050.2500'],
  ['40', '40.0000'],
])('the typed rate %p is %s', (text, expectedUsdToVes) => {
  expect(parseTypedRate(text).data).toBe(expectedUsdToVes);
});

test.each([
  ['1.050', 'rate_ambiguous'],
  ['950,77041', 'rate_invalid'],
  ['0,00', 'rate_invalid'],
  ['-40', 'rate_invalid'],
  ['', 'rate_invalid'],
])('the typed rate %p gets the message %s', (text, expectedReason) => {
  expect(parseTypedRate(text).error.issues[0].message).toBe(expectedReason);
});

test.each([
  ['112.5', '+12,50%'],
  ['99.62', '−0,38%'],
])('the change from 100 to %s is %s', (usdToVes, expectedText) => {
  expect(formatRateChange('100', usdToVes)).toBe(expectedText);
});
