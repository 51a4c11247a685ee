import { buildCartLine, summarizeCart } from './cartLines.js';

const PRODUCT = {
  id: 'flashlight',
  priceUsdCents: 1000,
  discountPct: 10,
  stock: 5,
  active: true,
};

function buildLine(productOverrides) {
  const product = { ...PRODUCT, ...productOverrides };
  return buildCartLine({ product, qty: 2, acceptedPriceUsdCents: 900 });
}

test.each([
  ['available', { stock: 2 }],
  ['insufficient_stock', { stock: 1 }],
  ['sold_out', { stock: 0 }],
  ['unavailable', { active: false }],
])('a line of 2 units is %s for %j', (expectedAvailability, overrides) => {
  expect(buildLine(overrides).availability).toBe(expectedAvailability);
});

test('a line reports its previous price after the discount ends', () => {
  expect(buildLine({ discountPct: 0 }).previousPriceUsdCents).toBe(900);
});

test('a line reports no change when another discount gives the same price', () => {
  expect(buildLine({ priceUsdCents: 1800, discountPct: 50 }).previousPriceUsdCents).toBeNull();
});

test('a summary holds the totals of its lines', () => {
  expect(summarizeCart([buildLine()], '40.00')).toMatchObject({
    items: [{ lineTotalUsdCents: 1800 }],
    isAvailable: true,
    unitCount: 2,
    totalUsdCents: 1800,
    totalVesCents: 72000,
  });
});

test('a sold-out line blocks the cart and adds nothing to its total', () => {
  expect(summarizeCart([buildLine({ stock: 0 })], '40.00')).toMatchObject({
    isAvailable: false,
    totalUsdCents: 0,
  });
});
