import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@mapire/domain/time';
import { seedShop } from '../../support/orders.js';
import { setUpServer } from '../../support/server.js';
import { createStaff } from '../../support/users.js';

const server = setUpServer();

let shop;
let order;
beforeEach(async () => {
  shop = await seedShop(server);
  order = await shop.placeOrder({ cardBehaviour: 'timeout' });
});

function listPaymentsAfter(delayMs, caller = shop.staff) {
  return server.call('listStalledPayments', caller, {}, { now: Date.now() + delayMs });
}

function retryPayment({ caller = shop.staff, paymentId = order.pendingPaymentId, providers } = {}) {
  return server.call('retryPayment', caller, { requestId: randomUUID(), paymentId }, { providers });
}

describe('listStalledPayments', () => {
  test('omits a payment that has only just timed out', async () => {
    expect(await listPaymentsAfter(0)).toEqual({ payments: [], totalCount: 0 });
  });

  test('lists a payment with its payer after 5 minutes', async () => {
    expect(await listPaymentsAfter(5 * MINUTE_MS)).toMatchObject({
      payments: [{ id: order.pendingPaymentId, pendingStep: 'charge', payer: order.buyer }],
      totalCount: 1,
    });
  });

  test('does not return the card token', async () => {
    const { card } = await server.getDocument(`payments/${order.pendingPaymentId}`);
    expect(JSON.stringify(await listPaymentsAfter(5 * MINUTE_MS))).not.toContain(card.token);
  });

  test('omits a payment that has settled', async () => {
    await server.runJob('reconcilePayments');
    expect(await listPaymentsAfter(5 * MINUTE_MS)).toMatchObject({ payments: [] });
  });

  test('refuses another role', async () => {
    const operator = await createStaff(server, 'operator');
    await expect(listPaymentsAfter(0, operator)).toBeRefusedWith('role_required');
  });
});

describe('retryPayment', () => {
  test('settles the order when the gateway answers', async () => {
    expect(await retryPayment()).toEqual({ isSettled: true });
    expect(await server.getDocument(`orders/${order.id}`)).toMatchObject({ status: 'paid' });
  });

  test('reports that the gateway still does not answer', async () => {
    const paymentGateway = { getCharge: () => Promise.reject(new Error('timeout')) };
    expect(await retryPayment({ providers: { paymentGateway } })).toEqual({ isSettled: false });
  });

  test('leaves an audit record', async () => {
    await retryPayment();
    expect(await server.listDocuments('auditLog')).toMatchObject([
      { action: 'retryPayment', actorId: shop.staff.uid },
    ]);
  });

  test('refuses an unknown paymentId', async () => {
    await expect(retryPayment({ paymentId: 'unknown' })).toBeRefusedWith('payment_not_found');
  });

  test('refuses another role', async () => {
    const caller = await createStaff(server, 'operator');
    await expect(retryPayment({ caller })).toBeRefusedWith('role_required');
  });
});
