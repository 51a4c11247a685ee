import { getRefusal } from '../errors/index.js';
import { requireApplicableDiscountCode, discountCodeTextSchema } from './discountCodes.js';

const CODE = {
  code: 'AHORRA10',
  active: true,
  validFrom: '2027-01-08',
  validTo: '2027-01-10',
  minTotalUsdCents: 2000,
  maxUses: 5,
  usesCount: 4,
  perUserLimit: 1,
};

const PURCHASE = { subtotalUsdCents: 2000, userUseCount: 0, now: '2027-01-09T12:00:00Z' };

function findRefusal(discountCode, purchaseOverrides) {
  try {
    requireApplicableDiscountCode(discountCode, { ...PURCHASE, ...purchaseOverrides });
    return null;
  } catch (error) {
    return getRefusal(error) ?? error;
  }
}

test('a typed code ignores letter case and surrounding spaces', () => {
  expect(discountCodeTextSchema.parse('  ahorra10 ')).toBe('AHORRA10');
});

test('a typed code cannot hold a path separator', () => {
  expect(discountCodeTextSchema.safeParse('AHORRA/10').success).toBe(false);
});

test.each([
  ['first', '2027-01-08T04:00:00Z'],
  ['last', '2027-01-11T03:59:59Z'],
])('a code applies in the %s second of its Caracas days', (_boundary, now) => {
  expect(findRefusal(CODE, { now })).toBeNull();
});

test.each([
  ['discount_code_not_found', null, {}],
  ['discount_code_paused', { ...CODE, active: false }, {}],
  ['discount_code_scheduled', CODE, { now: '2027-01-08T03:59:59Z' }],
  ['discount_code_expired', CODE, { now: '2027-01-11T04:00:00Z' }],
  ['discount_code_exhausted', { ...CODE, usesCount: 5 }, {}],
  ['discount_code_user_limit', CODE, { userUseCount: 1 }],
])('refuses with %s', (reason, discountCode, purchaseOverrides) => {
  expect(findRefusal(discountCode, purchaseOverrides)).toEqual({ reason });
});

test('names the minimum when the subtotal is a cent below it', () => {
  expect(findRefusal(CODE, { subtotalUsdCents: 1999 })).toEqual({
    reason: 'discount_code_min_total',
    minTotal: '$20,00',
  });
});
