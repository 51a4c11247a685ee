import { randomUUID } from 'node:crypto';
import { createServerClient } from '../../../dev/runtime/serverClient.js';
import { TEST_ENVIRONMENT } from '../../../dev/runtime/testEnvironment.js';
import { seedDiscountCode } from '../../support/catalogue.js';
import { seedShop } from '../../support/orders.js';
import { collectOutcomes, repeatInParallel } from '../../support/server.js';
import { createCitizen } from '../../support/users.js';

// A race spends seconds waiting for the emulator's locks, so the tests run concurrently, each on
// a database of its own.
const servers = [];
afterAll(() => Promise.all(servers.map((server) => server.close())));

async function createShop(productOverrides) {
  const server = createServerClient(TEST_ENVIRONMENT, `demo-${randomUUID().slice(0, 8)}`);
  servers.push(server);
  return { server, shop: await seedShop(server, productOverrides) };
}

/** Sends every `[user, input]` request at once, reconciles the payments and counts the results. */
async function raceRequests(server, requests) {
  const outcomes = await collectOutcomes(
    requests.map(([user, input]) => server.call('placeOrder', user, input)),
  );
  await server.runJob('reconcilePayments');
  return {
    outcomes,
    orderCount: (await server.listDocuments('orders')).length,
    chargeCount: (await server.providers.paymentGateway.listCharges()).length,
  };
}

function buildDistinctRequests(users, input) {
  return users.map((user) => [user, { ...input, requestId: randomUUID() }]);
}

describe.each([
  ['approved', 1],
  ['declined', 0],
  ['timeout', 1],
  ['lostReply', 1],
])('with the gateway outcome %s', (cardBehaviour, expectedChargeCount) => {
  const expectedCounts = { orderCount: 1, chargeCount: expectedChargeCount };

  test.concurrent('two buyers of the last unit make one order', async () => {
    const { server, shop } = await createShop({ stock: 1 });
    const users = [shop.citizen, await createCitizen(server)];
    const input = await shop.buildOrderInput({ cardBehaviour });
    expect(await raceRequests(server, buildDistinctRequests(users, input))).toEqual({
      ...expectedCounts,
      outcomes: ['order_stock_insufficient', 'success'],
    });
  });

  test.concurrent('five buyers with a code of maxUses 1 make one order', async () => {
    const { server, shop } = await createShop();
    await seedDiscountCode(server, { maxUses: 1 });
    const users = await Promise.all(repeatInParallel(5, () => createCitizen(server)));
    const input = await shop.buildOrderInput({ cardBehaviour, discountCode: 'AHORRA10' });
    expect(await raceRequests(server, buildDistinctRequests(users, input))).toEqual({
      ...expectedCounts,
      outcomes: [...Array(4).fill('discount_code_exhausted'), 'success'],
    });
  });

  test.concurrent('five checkouts with a code of perUserLimit 1 make one order', async () => {
    const { server, shop } = await createShop();
    await seedDiscountCode(server, { perUserLimit: 1 });
    const users = Array(5).fill(shop.citizen);
    const input = await shop.buildOrderInput({ cardBehaviour, discountCode: 'AHORRA10' });
    expect(await raceRequests(server, buildDistinctRequests(users, input))).toEqual({
      ...expectedCounts,
      outcomes: [...Array(4).fill('discount_code_user_limit'), 'success'],
    });
  });

  test.concurrent('one request sent twice makes one order', async () => {
    const { server, shop } = await createShop();
    const request = [shop.citizen, await shop.buildOrderInput({ cardBehaviour })];
    expect(await raceRequests(server, [request, request])).toEqual({
      ...expectedCounts,
      outcomes: ['success', 'success'],
    });
  });
});
