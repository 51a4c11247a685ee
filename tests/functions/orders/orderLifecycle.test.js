import { DELETED_USER_ID } from '@mapire/domain/accounts';
import { listWalletEntries, seedRate } from '../../support/money.js';
import { seedShop } from '../../support/orders.js';
import { collectOutcomes, setUpServer } from '../../support/server.js';
import { createCitizen } from '../../support/users.js';

const server = setUpServer();

const INITIAL_BALANCES = { balanceUsdCents: 0, points: 0, stock: 10, chargedVesCents: 0 };

let shop;
let order;
beforeEach(async () => {
  shop = await seedShop(server, { priceUsdCents: 2000, cashbackPct: 5, pointsEarned: 20 });
  order = await shop.placeOrder();
});

function updateStatus(input, user = shop.staff) {
  const defaults = { requestId: 'request', orderId: order.id, expectedStatus: 'paid' };
  return server.call('updateOrderStatus', user, { ...defaults, status: 'delivered', ...input });
}

describe('updateOrderStatus', () => {
  test('sends a push at each step', async () => {
    for (const status of ['preparing', 'dispatched', 'delivered']) {
      await shop.changeStatus(order, status);
    }
    expect(shop.listPushes()).toMatchObject(
      [/aprobado/, /preparando/, /en camino/, /entregado/].map((pattern) => ({
        body: expect.stringMatching(pattern),
        deepLink: `/orders/${order.id}`,
      })),
    );
  });

  test('credits nothing before delivery', async () => {
    await shop.changeStatus(order, 'dispatched');
    expect(await shop.getBalances()).toMatchObject({ balanceUsdCents: 0, points: 0 });
  });

  test('credits the cashback and the points once when the delivery is repeated', async () => {
    await updateStatus();
    await updateStatus();
    expect(await shop.getBalances()).toMatchObject({ balanceUsdCents: 100, points: 20 });
  });

  test('credits the cashback that the product had at purchase', async () => {
    await server.db.doc(`products/${shop.product.id}`).update({ cashbackPct: 50 });
    await updateStatus();
    expect(await shop.getBalances()).toMatchObject({ balanceUsdCents: 100 });
  });

  test('refuses an order that the buyer has cancelled meanwhile', async () => {
    await shop.cancelOrder(order);
    await expect(updateStatus()).toBeRefusedWith('order_changed');
  });

  test('refuses an earlier status', async () => {
    await shop.changeStatus(order, 'dispatched');
    await expect(shop.changeStatus(order, 'preparing')).toBeRefusedWith('order_transition_invalid');
  });

  test('refuses the buyer', async () => {
    await expect(updateStatus({}, shop.citizen)).toBeRefusedWith('role_required');
  });
});

describe('cancelOrder', () => {
  test('refunds the bolívares that the card paid, whatever the current rate', async () => {
    await seedRate(server, '55.00');
    await shop.cancelOrder(order);
    expect(await shop.getBalances()).toEqual(INITIAL_BALANCES);
  });

  test('lists the card refund once when it is repeated', async () => {
    await shop.cancelOrder(order);
    await shop.cancelOrder(order);
    const entries = await listWalletEntries(server, shop.citizen);
    expect(entries.filter(({ type }) => type === 'refund')).toMatchObject([
      { amountUsdCents: 0, cardVesCents: 80000 },
    ]);
  });

  test('leaves a refund that times out to reconcilePayments', async () => {
    await shop.cancelOrder(order);
    await shop.cancelOrder(await shop.placeOrder({ cardBehaviour: 'refundTimeout' }));
    expect(await shop.getBalances()).toMatchObject({ chargedVesCents: 80000 });
    await server.runJob('reconcilePayments');
    expect(await shop.getBalances()).toEqual(INITIAL_BALANCES);
  });

  test('refuses an order that is being prepared', async () => {
    await shop.changeStatus(order, 'preparing');
    await expect(shop.cancelOrder(order)).toBeRefusedWith('order_not_cancellable');
  });

  test("refuses another user's order", async () => {
    const call = server.call('cancelOrder', await createCitizen(server), { orderId: order.id });
    await expect(call).toBeRefusedWith('order_not_found');
  });

  test('does not succeed together with a simultaneous delivery', async () => {
    const outcomes = await collectOutcomes([shop.cancelOrder(order), updateStatus()]);
    expect(outcomes).toEqual([
      expect.stringMatching(/^order_(changed|not_cancellable)$/),
      'success',
    ]);
  });
});

describe('refundOrder', () => {
  test.each([
    ['preparing', 10],
    ['dispatched', 9],
    ['delivered', 9],
  ])(
    'of a %s order returns the money, keeps no reward and leaves a stock of %i',
    async (status, stock) => {
      await shop.changeStatus(order, status);
      await shop.refundOrder(order);
      expect(await shop.getBalances()).toEqual({ ...INITIAL_BALANCES, stock });
    },
  );

  test("withholds spent cashback and points at the payment's rate", async () => {
    await shop.changeStatus(order, 'delivered');
    await seedRate(server, '50.00');
    await shop.placeOrder({ walletUsedUsdCents: 60, pointsRedeemed: 15 });
    await shop.refundOrder(order);
    expect(await server.providers.paymentGateway.listRefunds()).toMatchObject([
      { amountVesCents: 80000 - 75 * 40 },
    ]);
    expect(await shop.getBalances()).toMatchObject({ balanceUsdCents: 0, points: 0 });
  });

  test('leaves one audit record when the request is repeated', async () => {
    await shop.changeStatus(order, 'preparing');
    await shop.refundOrder(order, 'request');
    await shop.refundOrder(order, 'request');
    const records = await server.listDocuments('auditLog');
    expect(records.filter(({ action }) => action === 'refundOrder')).toMatchObject([
      { actorId: shop.staff.uid, targetPath: `orders/${order.id}` },
    ]);
  });

  test('refuses a second refund', async () => {
    await shop.changeStatus(order, 'preparing');
    await shop.refundOrder(order);
    await expect(shop.refundOrder(order)).toBeRefusedWith('order_not_refundable');
  });

  test('refuses an order that is only paid', async () => {
    await expect(shop.refundOrder(order)).toBeRefusedWith('order_not_refundable');
  });

  test('refuses the order of a deleted account', async () => {
    await shop.changeStatus(order, 'delivered');
    await server.db.doc(`orders/${order.id}`).update({ userId: DELETED_USER_ID });
    await expect(shop.refundOrder(order)).toBeRefusedWith('order_account_deleted');
  });

  test('refuses the buyer', async () => {
    const input = { requestId: 'request', orderId: order.id, note: 'Ya no lo quiero.' };
    await expect(server.call('refundOrder', shop.citizen, input)).toBeRefusedWith('role_required');
  });
});
