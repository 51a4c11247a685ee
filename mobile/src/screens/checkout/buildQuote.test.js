import { buildQuote } from './buildQuote';

const LAPTOP = { priceUsdCents: 30000, discountPct: 0, qty: 1, financingEligible: true };
const CART = {
  products: [LAPTOP],
  wallet: { balanceUsdCents: 10000, points: 20000 },
  nextInstalment: null,
  usdToVes: '40.00',
  now: Date.parse('2027-01-08T14:00:00Z'),
};
const OFF = { isOn: false, text: null };
const ON = { isOn: true, text: null };

function getQuote(choices, cartOverrides) {
  const defaults = { points: OFF, walletShare: OFF, downPayment: OFF, instalmentCount: 6 };
  return buildQuote({ ...CART, ...cartOverrides }, { ...defaults, ...choices }, null);
}

test('redeems by default the points that half of the purchase allows', () => {
  expect(getQuote({ points: ON }).points).toMatchObject({ text: '15.000', value: 15000 });
});

test('lowers the default down payment when points lower the total', () => {
  expect(getQuote({ points: ON, downPayment: ON }).downPayment.text).toBe('$45,00');
});

test('limits the default wallet share to the down payment', () => {
  expect(getQuote({ walletShare: ON, downPayment: ON }).totals).toMatchObject({
    walletUsedUsdCents: 9000,
    cardVesCents: 0,
  });
});

test('turns financing off when an instalment becomes overdue', () => {
  const quote = getQuote({ downPayment: ON }, { nextInstalment: { status: 'overdue' } });
  expect(quote).toMatchObject({ financing: null, totals: { dueNowUsdCents: 30000 } });
});

test.each([
  ['points', '15.001', 'points_over_limit'],
  ['points', '20.001', 'points_insufficient'],
  ['points', '1,5', 'integer_invalid'],
  ['walletShare', '100,01', 'wallet_balance_insufficient'],
  ['walletShare', '90,01', 'wallet_share_too_high'],
  ['walletShare', '-5', 'amount_negative'],
  ['downPayment', '89,99', 'down_payment_too_low'],
  ['downPayment', '300', 'down_payment_too_high'],
  ['downPayment', '', 'amount_required'],
])('%s typed as %j has the error %s', (name, text, expectedReason) => {
  const quote = getQuote({ downPayment: ON, [name]: { isOn: true, text } });
  expect(quote).toMatchObject({ [name]: { errorReason: expectedReason }, errorCount: 1 });
});
