import { createFakePushGateway } from '../../dev/fakes/pushGateway.js';

const ADAPTERS = [{ name: 'fake', createGateway: createFakePushGateway }];

describe.each(ADAPTERS)('the $name PushGateway', ({ createGateway }) => {
  let gateway;
  beforeEach(async () => {
    gateway = createGateway();
    await gateway.register('token', 'userA');
  });

  test('delivers a message with its link to that user only', async () => {
    await gateway.send('userA', 'Título', 'Texto', {
      notificationId: 'id',
      deepLink: '/reports/a',
    });
    expect(gateway.listMessages('userA')).toMatchObject([
      { title: 'Título', body: 'Texto', deepLink: '/reports/a' },
    ]);
    expect(gateway.listMessages('userB')).toEqual([]);
  });

  test('moves a token to the user who registered it last', async () => {
    await gateway.register('token', 'userB');
    expect([gateway.listTokens('userA'), gateway.listTokens('userB')]).toEqual([[], ['token']]);
  });

  test('unregisters a token', async () => {
    await gateway.unregister('token', 'userA');
    expect(gateway.listTokens('userA')).toEqual([]);
  });

  test("unregisters all of one user's tokens", async () => {
    await gateway.register('otherToken', 'userB');
    await gateway.unregisterAll('userA');
    expect([gateway.listTokens('userA'), gateway.listTokens('userB')]).toEqual([
      [],
      ['otherToken'],
    ]);
  });

  test("does not let a user unregister another user's token", async () => {
    await gateway.unregister('token', 'userB');
    expect(gateway.listTokens('userA')).toEqual(['token']);
  });
});
