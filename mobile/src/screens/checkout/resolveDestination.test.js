import { resolveDestination } from './resolveDestination';

const GAME = { startsAt: 100, endsAt: 200 };
const CART = {
  products: [{ merchantId: 'partner', category: 'food', stadiumEligible: true }],
  merchants: [{ id: 'partner', stadiumPartner: true, games: [GAME], stores: [{ id: 'gate' }] }],
  coverage: null,
};
const SAVED_DESTINATIONS = {
  deliveryAddress: { zone: 'VE-M_chacao_chacao', address: 'Edif. Los Samanes' },
  stadiumSeat: { sector: 'A3', row: '4', seat: '13' },
};

test.each([
  ['during the game', GAME.startsAt, null],
  ['after the game', GAME.endsAt, 'stadium_no_game'],
])('a chosen seat is not replaced by the saved address %s', (_description, now, errorReason) => {
  const choices = { fulfilment: 'stadium', storeIds: {} };
  expect(resolveDestination({ ...CART, now }, choices, SAVED_DESTINATIONS)).toMatchObject({
    fulfilment: 'stadium',
    errorReason,
  });
});
