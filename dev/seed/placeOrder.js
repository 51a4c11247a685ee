import { randomUUID } from 'node:crypto';
import { convertUsdToVes } from '@mapire/domain/money';
import { calculateOrderTotals } from '@mapire/domain/orders';
import { requireCurrentRate } from '@mapire/functions/src/rates/currentRate.js';
import { buildCardChoice } from '../fakes/cardTokenizer.js';

const DEFAULT_CHOICES = {
  fulfilment: 'delivery',
  deliveryAddress: {
    zone: 'VE-M_chacao_chacao',
    neighbourhood: 'Los Palos Grandes',
    address: 'Edif. Los Samanes, piso 4, apto. 4-B',
  },
  stores: [],
  pointsRedeemed: 0,
  walletUsedUsdCents: 0,
};

/**
 * Returns the input of placeOrder with the amounts that the app would confirm. `choices` are
 * fields of that input, and `cardBehaviour` is a key of TEST_CARD_NUMBERS.
 */
export async function buildOrderInput(server, { cardBehaviour, now, ...choices }) {
  const input = { ...DEFAULT_CHOICES, ...choices };
  const readItem = async ({ productId, qty }) => ({
    ...(await server.getDocument(`products/${productId}`)),
    qty,
  });
  const [items, discountCode, usdToVes] = await Promise.all([
    Promise.all(input.items.map(readItem)),
    input.discountCode && server.getDocument(`discountCodes/${input.discountCode}`),
    requireCurrentRate(server.buildContext({ now })),
  ]);
  const { totalUsdCents, cardVesCents } = calculateOrderTotals({
    ...input,
    ...input.financing,
    items,
    discountCode,
    usdToVes,
  });
  return {
    ...input,
    requestId: randomUUID(),
    confirmedTotalUsdCents: totalUsdCents,
    paymentChoice: cardVesCents > 0 ? buildCardChoice(cardVesCents, cardBehaviour) : null,
  };
}

/** Places an order as the app does, and returns its document. See `buildOrderInput`. */
export async function placeOrder(server, user, options) {
  const input = await buildOrderInput(server, options);
  const { orderId } = await server.call('placeOrder', user, input, { now: options.now });
  return server.getDocument(`orders/${orderId}`);
}

/** Pays an instalment with a test card, or with the wallet when `method` says so. */
export async function payInstalment(server, user, orderId, options = {}) {
  const { index = 1, method = 'card', cardBehaviour, now } = options;
  const [{ amountUsdCents }, usdToVes] = await Promise.all([
    server.getDocument(`orders/${orderId}/instalments/${index}`),
    requireCurrentRate(server.buildContext({ now })),
  ]);
  const paymentChoice =
    method === 'wallet'
      ? { method, amountUsdCents }
      : buildCardChoice(convertUsdToVes(amountUsdCents, usdToVes), cardBehaviour);
  const input = { requestId: randomUUID(), orderId, instalmentIndex: index, paymentChoice };
  return server.call('payInstalment', user, input, { now });
}

/** Moves an order to `status` from whichever status it is in. */
export async function changeOrderStatus(server, staff, orderId, { status, now }) {
  const order = await server.getDocument(`orders/${orderId}`);
  const input = { requestId: randomUUID(), orderId, expectedStatus: order.status, status };
  await server.call('updateOrderStatus', staff, input, { now });
}
