import { getDiscountCodeRefusalReason } from './discountCodes.js';

const DISCOUNT_CODE = {
  validFrom: '2027-01-08',
  validTo: '2027-01-10',
  minTotalUsdCents: 1000,
  maxUses: 5,
  usesCount: 4,
  perUserLimit: 2,
};
const PURCHASE = { subtotalUsdCents: 1000, userUseCount: 1, now: '2027-01-09T12:00:00Z' };

test.each([
  [{ now: '2027-01-08T03:59:59Z' }, 'discount_code_not_started'],
  [{ now: '2027-01-08T04:00:00Z' }, null],
  [{ now: '2027-01-11T03:59:59Z' }, null],
  [{ now: '2027-01-11T04:00:00Z' }, 'discount_code_expired'],
  [{ subtotalUsdCents: 999 }, 'discount_code_below_minimum'],
  [{ userUseCount: 2 }, 'discount_code_already_used'],
])('a purchase with %j gives %s', (overrides, expectedReason) => {
  const purchase = { ...PURCHASE, ...overrides };
  expect(getDiscountCodeRefusalReason(DISCOUNT_CODE, purchase)).toBe(expectedReason);
});

test('refuses a code that has reached maxUses', () => {
  expect(getDiscountCodeRefusalReason({ ...DISCOUNT_CODE, usesCount: 5 }, PURCHASE)).toBe(
    'discount_code_exhausted',
  );
});

test('refuses a code that does not exist', () => {
  expect(getDiscountCodeRefusalReason(null, PURCHASE)).toBe('discount_code_not_found');
});
