import { getFulfilmentRefusalReason, listMerchantsNeedingStore } from './fulfilment.js';

const PARTNER = { id: 'partner', stadiumPartner: true, games: [{ startsAt: 100, endsAt: 200 }] };
const BARBER = { id: 'barber', stadiumPartner: false, games: [] };
const HOT_DOG = { merchantId: 'partner', category: 'food', stadiumEligible: true };
const BAT = { merchantId: 'partner', category: 'sports', stadiumEligible: false };
const HAIRCUT = { merchantId: 'barber', category: 'services', stadiumEligible: false };

test.each([
  ['an eligible cart during a game', {}, null],
  ['a cart with an ineligible product', { products: [HOT_DOG, BAT] }, 'stadium_not_eligible'],
  ['a merchant that is no partner', { merchants: [BARBER] }, 'stadium_not_eligible'],
  ['two partners', { merchants: [PARTNER, { ...PARTNER, id: 'other' }] }, 'stadium_not_eligible'],
  ['an eligible cart after the game', { now: 200 }, 'stadium_no_game'],
])('stadium fulfilment of %s', (_description, overrides, expectedReason) => {
  const cart = { products: [HOT_DOG], merchants: [PARTNER], now: 150, ...overrides };
  expect(getFulfilmentRefusalReason('stadium', cart)).toBe(expectedReason);
});

test('a cart of services is not offered delivery', () => {
  expect(getFulfilmentRefusalReason('delivery', { products: [HAIRCUT] })).toBe(
    'delivery_not_eligible',
  );
});

test.each([
  ['pickup', [PARTNER, BARBER]],
  ['delivery', [BARBER]],
])(
  'lists the merchants that need a store for %s of a product and a service',
  (fulfilment, expected) => {
    const cart = { products: [BAT, HAIRCUT], merchants: [PARTNER, BARBER] };
    expect(listMerchantsNeedingStore(fulfilment, cart)).toEqual(expected);
  },
);
