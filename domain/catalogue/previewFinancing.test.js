import { previewFinancing } from './previewFinancing.js';

const LAPTOP = { priceUsdCents: 37500, discountPct: 20, financingEligible: true };
const NOW = Date.parse('2027-01-08T14:00:00Z');

test('previews the minimum down payment and six instalments of the discounted price', () => {
  expect(previewFinancing(LAPTOP, NOW)).toMatchObject({
    downPaymentUsdCents: 9000,
    instalmentCount: 6,
    instalmentUsdCents: 3500,
  });
});

test.each([
  ['is not eligible', { financingEligible: false }],
  ['costs less than a cent per instalment', { priceUsdCents: 5 }],
])('has no plan for a product that %s', (_caseName, overrides) => {
  expect(previewFinancing({ ...LAPTOP, ...overrides }, NOW)).toBeNull();
});
