import fc from 'fast-check';
import { calculateCartAmounts, calculateOrderTotals } from './orderTotals.js';
import { sumBy } from './sumBy.js';

const BCV_RATE = '950.7704';
const buildItem = (priceUsdCents, discountPct = 0, qty = 1) => ({
  priceUsdCents,
  discountPct,
  qty,
});
const calculateTotals = (input) => calculateOrderTotals({ usdToVes: BCV_RATE, ...input });

test('converts the unrounded subtotal, so one unit costs the bolívares of its product page', () => {
  expect(calculateTotals({ items: [buildItem(1999, 25)] })).toMatchObject({
    totalUsdCents: 1499,
    totalVesCents: 1425443,
    cardVesCents: 1425443,
  });
});

test('applies a percentage code to the subtotal, not to each unit', () => {
  expect(
    calculateTotals({ items: [buildItem(35, 0, 100)], discountCode: { pctOff: 10 } }),
  ).toMatchObject({ discountUsdCents: 350, totalUsdCents: 3150, cardVesCents: 2994927 });
});

test('limits an amount code to the subtotal', () => {
  expect(
    calculateTotals({ items: [buildItem(733)], discountCode: { amountOffUsdCents: 1000 } }),
  ).toMatchObject({ discountUsdCents: 733, totalUsdCents: 0, totalVesCents: 0, cardVesCents: 0 });
});

test('charges no bolívares for the fraction of a cent that a full discount leaves', () => {
  expect(
    calculateTotals({ items: [buildItem(1999, 25)], discountCode: { pctOff: 100 } }),
  ).toMatchObject({ totalUsdCents: 0, totalVesCents: 0 });
});

test('charges the card what the code, the points and the wallet leave', () => {
  const totals = calculateTotals({
    items: [buildItem(4995), buildItem(1999, 15, 2)],
    discountCode: { pctOff: 10 },
    pointsRedeemed: 200,
    walletUsedUsdCents: 500,
  });
  expect(totals).toMatchObject({
    subtotalUsdCents: 8393,
    discountUsdCents: 839,
    totalUsdCents: 7354,
    totalVesCents: 6992251,
    cardVesCents: 6516580,
  });
});

test('splits only the down payment between the wallet and the card', () => {
  const totals = calculateTotals({
    items: [buildItem(30000)],
    walletUsedUsdCents: 1000,
    downPaymentUsdCents: 9000,
    usdToVes: '40.00',
  });
  expect(totals).toMatchObject({ totalVesCents: 1200000, cardVesCents: 320000 });
});

test('takes from the wallet no more than is due', () => {
  expect(calculateTotals({ items: [buildItem(500)], walletUsedUsdCents: 2500 })).toMatchObject({
    walletUsedUsdCents: 500,
    cardVesCents: 0,
  });
});

test('rejects points above half of the discounted subtotal', () => {
  expect(() => calculateTotals({ items: [buildItem(1001)], pointsRedeemed: 501 })).toThrow(
    'pointsRedeemed 501 is above the maximum 500',
  );
});

test('gives the rounding cent to the line with the largest remainder', () => {
  const items = [buildItem(101, 70), buildItem(101, 60)];
  expect(calculateCartAmounts({ items }).lineTotalsUsdCents).toEqual([30, 41]);
});

test('returns no bolívar amounts without a rate', () => {
  expect(calculateTotals({ items: [buildItem(500)], usdToVes: null })).toMatchObject({
    totalUsdCents: 500,
    totalVesCents: null,
    cardVesCents: null,
  });
});

describe('for any order', () => {
  const integerBetween = (min, max) => fc.integer({ min, max });
  const itemArbitrary = fc.record({
    priceUsdCents: integerBetween(1, 1_000_000),
    discountPct: integerBetween(0, 100),
    qty: integerBetween(1, 999),
  });
  const inputArbitrary = fc
    .record({
      items: fc.array(itemArbitrary, { minLength: 1, maxLength: 50, size: 'max' }),
      discountCode: fc.oneof(
        fc.constant(null),
        fc.record({ pctOff: integerBetween(1, 100) }),
        fc.record({ amountOffUsdCents: integerBetween(1, 2_000_000) }),
      ),
      pointsRedeemed: fc.nat(),
      walletUsedUsdCents: fc.nat(),
    })
    .map((input) => ({
      ...input,
      pointsRedeemed: Math.min(input.pointsRedeemed, calculateCartAmounts(input).maxPointsRedeemed),
    }));

  function checkTotals(assertTotals) {
    const property = fc.property(inputArbitrary, (input) => {
      assertTotals(calculateTotals(input), input);
    });
    fc.assert(property, { seed: 58, numRuns: 300 });
  }

  test('the lines add up to the subtotal', () => {
    checkTotals(({ lineTotalsUsdCents, subtotalUsdCents }) =>
      expect(sumBy(lineTotalsUsdCents, Number)).toBe(subtotalUsdCents),
    );
  });

  test('each line is less than one cent from its exact amount', () => {
    checkTotals(({ lineTotalsUsdCents }, { items }) => {
      const errors = items.map(({ priceUsdCents, discountPct, qty }, index) =>
        Math.abs(lineTotalsUsdCents[index] - (priceUsdCents * (100 - discountPct) * qty) / 100),
      );
      expect(Math.max(...errors)).toBeLessThan(1);
    });
  });

  test('the discount, the points, the wallet and the card add up to the subtotal', () => {
    checkTotals((totals) =>
      expect(
        totals.discountUsdCents +
          totals.pointsRedeemed +
          totals.walletUsedUsdCents +
          totals.cardUsdCents,
      ).toBe(totals.subtotalUsdCents),
    );
  });

  test('every amount is a non-negative integer', () => {
    checkTotals((totals) => {
      const amounts = Object.values(totals).flat();
      expect(amounts.filter((cents) => !Number.isSafeInteger(cents) || cents < 0)).toEqual([]);
    });
  });
});
