import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@mapire/domain/time';
import { buildCardChoice, fundWallet, seedRate } from '../../support/money.js';
import { seedShop } from '../../support/orders.js';
import { setUpServer } from '../../support/server.js';

const server = setUpServer();

const INITIAL_BALANCES = { balanceUsdCents: 300, points: 200, stock: 10, chargedVesCents: 0 };
const MIXED_PAYMENT = { walletUsedUsdCents: 300, pointsRedeemed: 200 };

let shop;
beforeEach(async () => {
  shop = await seedShop(server);
  await fundWallet(server, shop.citizen, INITIAL_BALANCES);
});

const runScheduledCancellation = (order, elapsedMs = 30 * MINUTE_MS) =>
  server.runJob('cancelExpiredOrders', { now: order.createdAt + elapsedMs });

test.each(['approved', 'declined', 'timeout', 'lostReply'])(
  'after the gateway outcome %s, a cancellation and then the scheduled one return everything once',
  async (cardBehaviour) => {
    const order = await shop.placeOrder({ ...MIXED_PAYMENT, cardBehaviour });
    await shop.cancelOrder(order);
    await runScheduledCancellation(order);
    await server.runJob('reconcilePayments');
    expect(await shop.getOrder(order)).toMatchObject({
      status: 'cancelled',
      pendingPaymentId: null,
    });
    expect(await shop.getBalances()).toEqual(INITIAL_BALANCES);
  },
);

describe('the scheduled cancellation', () => {
  test.each(['approved', 'timeout', 'lostReply'])(
    'leaves an order whose gateway outcome is %s to end up paid',
    async (cardBehaviour) => {
      const order = await shop.placeOrder({ cardBehaviour });
      await runScheduledCancellation(order);
      await server.runJob('reconcilePayments');
      expect(await shop.getOrder(order)).toMatchObject({ status: 'paid' });
      expect(await shop.getBalances()).toMatchObject({ stock: 9, chargedVesCents: 40000 });
    },
  );

  test('cancels a declined order after 30 minutes and returns what it held', async () => {
    const order = await shop.placeOrder({ ...MIXED_PAYMENT, cardBehaviour: 'declined' });
    await runScheduledCancellation(order);
    expect(await shop.getOrder(order)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'expired',
    });
    expect(await shop.getBalances()).toEqual(INITIAL_BALANCES);
  });

  test('keeps what a declined order holds until then', async () => {
    const order = await shop.placeOrder({ ...MIXED_PAYMENT, cardBehaviour: 'declined' });
    await runScheduledCancellation(order, 30 * MINUTE_MS - 1);
    expect(await shop.getBalances()).toMatchObject({ balanceUsdCents: 0, points: 0, stock: 9 });
  });
});

describe('payOrder', () => {
  function payOrder({ id }, amountVesCents, overrides) {
    const paymentChoice = buildCardChoice(amountVesCents);
    const input = { requestId: randomUUID(), orderId: id, paymentChoice };
    return server.call('payOrder', shop.citizen, input, overrides);
  }

  test("charges another card the card's share at the current rate", async () => {
    const order = await shop.placeOrder({ ...MIXED_PAYMENT, cardBehaviour: 'declined' });
    await seedRate(server, '50.00');
    await payOrder(order, 25000);
    expect(await shop.getOrder(order)).toMatchObject({
      status: 'paid',
      rateUsed: '50.00',
      totalVesCents: 40000,
    });
    expect(await shop.getBalances()).toMatchObject({ balanceUsdCents: 0, chargedVesCents: 25000 });
  });

  test('refuses after 30 minutes, before the scheduled cancellation has run', async () => {
    const order = await shop.placeOrder({ cardBehaviour: 'declined' });
    const now = order.createdAt + 30 * MINUTE_MS;
    await expect(payOrder(order, 40000, { now })).toBeRefusedWith('order_expired');
  });

  test.each([
    ['lostReply', 'payment_pending'],
    ['approved', 'order_not_payable'],
  ])('after the outcome %s refuses with %s', async (cardBehaviour, expectedReason) => {
    const order = await shop.placeOrder({ cardBehaviour });
    await expect(payOrder(order, 40000)).toBeRefusedWith(expectedReason);
  });
});
