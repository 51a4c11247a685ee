import { placeOrderSchema, stadiumSeatSchema } from './operationSchemas.js';

const LINE = { productId: 'laptop', qty: 1 };
const INPUT = {
  requestId: 'request',
  items: [LINE],
  fulfilment: 'pickup',
  stores: [],
  pointsRedeemed: 0,
  walletUsedUsdCents: 0,
  confirmedTotalUsdCents: 1000,
};

function listInvalidPaths(overrides) {
  const { error } = placeOrderSchema.safeParse({ ...INPUT, ...overrides });
  return [...new Set(error.issues.map(({ path }) => path.join('.')))];
}

test('merges duplicate lines', () => {
  const { items } = placeOrderSchema.parse({ ...INPUT, items: [LINE, { ...LINE, qty: 2 }] });
  expect(items).toEqual([{ productId: 'laptop', qty: 3 }]);
});

test.each([
  ['a3', 'A3'],
  ['Sector A3', 'A3'],
  ['sector: Preferencia central', 'PREFERENCIA CENTRAL'],
  ['Sillas VIP', 'SILLAS VIP'],
])('parses the sector %j as %s', (sector, expectedSector) => {
  expect(stadiumSeatSchema.shape.sector.parse(sector)).toBe(expectedSector);
});

describe.each([-1, 1.5, 1e21, NaN, '1', null, undefined])('rejects %p', (value) => {
  test.each([
    ['items.0.qty', { items: [{ ...LINE, qty: value }] }],
    ['pointsRedeemed', { pointsRedeemed: value }],
    ['walletUsedUsdCents', { walletUsedUsdCents: value }],
    ['confirmedTotalUsdCents', { confirmedTotalUsdCents: value }],
    [
      'financing.downPaymentUsdCents',
      { financing: { downPaymentUsdCents: value, instalmentCount: 1 } },
    ],
    [
      'financing.instalmentCount',
      { financing: { downPaymentUsdCents: 300, instalmentCount: value } },
    ],
  ])('as %s', (expectedPath, overrides) => {
    expect(listInvalidPaths(overrides)).toEqual([expectedPath]);
  });
});

test.each([
  ['an empty cart', { items: [] }, 'items'],
  ['51 lines', { items: Array(51).fill(LINE) }, 'items'],
  [
    '7 instalments',
    { financing: { downPaymentUsdCents: 300, instalmentCount: 7 } },
    'financing.instalmentCount',
  ],
  ['a delivery without an address', { fulfilment: 'delivery' }, 'deliveryAddress'],
  ['a seat order without a seat', { fulfilment: 'stadium' }, 'stadiumSeat'],
])('rejects %s', (_description, overrides, expectedPath) => {
  expect(listInvalidPaths(overrides)).toEqual([expectedPath]);
});
