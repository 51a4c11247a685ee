import fc from 'fast-check';
import { addLateRefund, calculateRefund } from './refunds.js';
import { sumBy } from './sumBy.js';

const EMPTY_WALLET = { balanceUsdCents: 0, points: 0 };

function buildPayment(method, amountUsdCents, rate = 40) {
  return { method, amountUsdCents, amountVesCents: amountUsdCents * rate, rateUsed: String(rate) };
}

function buildOrder(overrides) {
  return {
    payments: [buildPayment('card', 2000)],
    walletUsedUsdCents: 0,
    pointsRedeemed: 0,
    cashbackCreditedUsdCents: 0,
    pointsCredited: 0,
    ...overrides,
  };
}

test('returns to each method exactly what it paid', () => {
  const order = buildOrder({
    payments: [
      buildPayment('card', 2000),
      buildPayment('wallet', 700),
      buildPayment('card', 700, 50),
    ],
    walletUsedUsdCents: 300,
    pointsRedeemed: 150,
  });
  expect(calculateRefund(order, EMPTY_WALLET)).toMatchObject({
    cardRefunds: [{ vesCents: 80000 }, { vesCents: 35000 }],
    walletUsdCents: 1000,
    points: 150,
  });
});

test('takes the cashback and the points from a wallet that still holds them', () => {
  const order = buildOrder({ cashbackCreditedUsdCents: 100, pointsCredited: 20 });
  expect(calculateRefund(order, { balanceUsdCents: 100, points: 20 })).toMatchObject({
    reversedCashbackUsdCents: 100,
    reversedPoints: 20,
    cardRefunds: [{ vesCents: 80000 }],
  });
});

test("withholds spent rewards from the card, at the payment's rate", () => {
  const order = buildOrder({ cashbackCreditedUsdCents: 100, pointsCredited: 20 });
  expect(calculateRefund(order, { balanceUsdCents: 40, points: 5 })).toMatchObject({
    withheldUsdCents: 75,
    cardRefunds: [{ vesCents: 77000 }],
  });
});

test('withholds from the dollars before the card', () => {
  const order = buildOrder({ cashbackCreditedUsdCents: 100, walletUsedUsdCents: 300 });
  expect(calculateRefund(order, EMPTY_WALLET)).toMatchObject({
    walletUsdCents: 200,
    cardRefunds: [{ vesCents: 80000 }],
  });
});

test('takes spent points from the redeemed points that it returns', () => {
  const order = buildOrder({ pointsCredited: 20, pointsRedeemed: 200 });
  expect(calculateRefund(order, EMPTY_WALLET)).toMatchObject({
    reversedPoints: 20,
    withheldUsdCents: 0,
  });
});

test('withholds no more than the whole refund', () => {
  expect(calculateRefund(buildOrder({ pointsCredited: 5000 }), EMPTY_WALLET)).toMatchObject({
    withheldUsdCents: 2000,
    cardRefunds: [{ vesCents: 0 }],
  });
});

test.each([
  ['card', { cardRefunds: [{ vesCents: 80000 }, { vesCents: 28000 }], walletUsdCents: 0 }],
  ['wallet', { cardRefunds: [{ vesCents: 80000 }], walletUsdCents: 700 }],
])('adds a late %s payment to the refund of its method', (method, expectedRefund) => {
  const refund = addLateRefund(calculateRefund(buildOrder()), buildPayment(method, 700));
  expect(refund).toMatchObject(expectedRefund);
});

test('for any order, what is returned and what is withheld add up to what was paid', () => {
  const cents = fc.nat(5000);
  const paymentArbitrary = fc
    .tuple(fc.constantFrom('card', 'wallet'), fc.integer({ min: 1, max: 5000 }))
    .map(([method, amountUsdCents]) => buildPayment(method, amountUsdCents));
  const orderArbitrary = fc.record({
    payments: fc.array(paymentArbitrary, { maxLength: 7 }),
    walletUsedUsdCents: cents,
    pointsRedeemed: cents,
    cashbackCreditedUsdCents: cents,
    pointsCredited: cents,
  });
  const walletArbitrary = fc.record({ balanceUsdCents: cents, points: cents });

  const property = fc.property(orderArbitrary, walletArbitrary, (order, wallet) => {
    const { cardRefunds, walletUsdCents, withheldUsdCents } = calculateRefund(order, wallet);
    const cardUsdCents = sumBy(cardRefunds, ({ vesCents }) => vesCents) / 40;
    expect(cardUsdCents + walletUsdCents + withheldUsdCents).toBe(
      order.walletUsedUsdCents + sumBy(order.payments, ({ amountUsdCents }) => amountUsdCents),
    );
  });
  fc.assert(property, { seed: 58, numRuns: 500 });
});
