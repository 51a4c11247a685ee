import { SECOND_MS } from '@mapire/domain/time';
import { seedShop } from '../../support/orders.js';
import { seedReport } from '../../support/reports.js';
import { setUpServer } from '../../support/server.js';
import { createCitizen, createStaff } from '../../support/users.js';

const server = setUpServer();

describe('signOutEverywhere', () => {
  test("refuses the old session's payment at once and charges nothing", async () => {
    const shop = await seedShop(server);
    await server.call('signOutEverywhere', shop.citizen);

    await expect(shop.placeOrder()).toBeRefusedWith('session_revoked');
    expect(await shop.getBalances()).toMatchObject({ chargedVesCents: 0, stock: 10 });
  });

  test("refuses a staff member's old session", async () => {
    const admin = await createStaff(server, 'admin');
    await server.call('signOutEverywhere', admin);
    await expect(server.call('describeAccounts', admin, { userIds: [] })).toBeRefusedWith(
      'session_revoked',
    );
  });

  test('accepts a session that begins one second later', async () => {
    const citizen = await createCitizen(server);
    const authTimeSeconds = citizen.claims.auth_time;
    await server.call('signOutEverywhere', citizen, {}, { now: authTimeSeconds * SECOND_MS });

    const newSession = { ...citizen, claims: { auth_time: authTimeSeconds + 1 } };
    expect(await seedReport(server, newSession)).toMatchObject({ status: 'submitted' });
  });

  test('removes the push token of every phone', async () => {
    const citizen = await createCitizen(server);
    await server.call('registerPushToken', citizen, { token: 'stolen-phone' });
    await server.call('signOutEverywhere', citizen);
    expect(server.providers.pushGateway.listTokens(citizen.uid)).toEqual([]);
  });
});
