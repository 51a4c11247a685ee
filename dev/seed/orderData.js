import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mapire/domain/time';

const NEIGHBOUR_ADDRESS = {
  zone: 'VE-A_libertador_san-pedro',
  neighbourhood: 'Santa Mónica',
  address: 'Calle Gil Fortoul, quinta Mi Refugio, frente a la panadería',
};

function choosePickup(merchantId, storeId) {
  return { fulfilment: 'pickup', stores: [{ merchantId, storeId }] };
}

function chooseSeat(sector, row, seat) {
  return { fulfilment: 'stadium', stadiumSeat: { sector, row, seat } };
}

/** Oldest first: an order can spend only the cashback and the points of those before it. */
export const ORDER_DATA_BY_LOGIN = {
  citizen: [
    {
      ageMs: 80 * DAY_MS,
      qtyByProductId: { sofa: 1 },
      discountCode: 'AHORRA5',
      status: 'delivered',
    },
    {
      ageMs: 52 * DAY_MS,
      qtyByProductId: { laptop: 1 },
      financing: { downPaymentUsdCents: 9000, instalmentCount: 6 },
      status: 'delivered',
      paidInstalmentCount: 1,
    },
    {
      ageMs: 12 * DAY_MS,
      qtyByProductId: { 'frying-pan': 1 },
      status: 'delivered',
      refundNote: 'Llegó con el mango roto.',
    },
    {
      ageMs: 4 * DAY_MS,
      qtyByProductId: { cheese: 1, eggs: 1 },
      pointsRedeemed: 200,
      walletUsedUsdCents: 500,
      status: 'cancelled',
    },
    { ageMs: 2 * DAY_MS, qtyByProductId: { flashlight: 1 }, status: 'delivered' },
    { ageMs: 3 * HOUR_MS, qtyByProductId: { coffee: 2, chocolate: 3 }, status: 'dispatched' },
    {
      ageMs: 70 * MINUTE_MS,
      qtyByProductId: { backpack: 1 },
      ...choosePickup('estilo-araguaney', 'chacaito'),
      status: 'preparing',
    },
    {
      ageMs: 25 * MINUTE_MS,
      qtyByProductId: { headphones: 1 },
      discountCode: 'AHORRA5',
      pointsRedeemed: 100,
      status: 'paid',
    },
  ],
  neighbour: [
    {
      ageMs: 40 * DAY_MS,
      qtyByProductId: { phone: 1 },
      deliveryAddress: NEIGHBOUR_ADDRESS,
      discountCode: 'BIENVENIDA',
      financing: { downPaymentUsdCents: 4000, instalmentCount: 3 },
      status: 'delivered',
    },
    {
      ageMs: 20 * HOUR_MS,
      qtyByProductId: { 'oil-change': 1 },
      ...choosePickup('taller-don-chucho', 'los-chaguaramos'),
      status: 'dispatched',
    },
    {
      ageMs: 50 * MINUTE_MS,
      qtyByProductId: { 'light-bulb': 4, 'surge-protector': 1 },
      deliveryAddress: NEIGHBOUR_ADDRESS,
      status: 'paid',
    },
    {
      ageMs: 12 * MINUTE_MS,
      qtyByProductId: { 'baseball-cap': 1 },
      ...chooseSeat('A3', '4', '13'),
      status: 'preparing',
    },
    {
      ageMs: 4 * MINUTE_MS,
      qtyByProductId: { 'hot-dog': 2, soda: 2 },
      ...chooseSeat('A3', '4', '13'),
      discountCode: 'JONRON',
      status: 'paid',
    },
    {
      ageMs: MINUTE_MS,
      qtyByProductId: { sunglasses: 1 },
      deliveryAddress: NEIGHBOUR_ADDRESS,
      cardBehaviour: 'insufficientFunds',
      status: 'pending_payment',
    },
  ],
};
