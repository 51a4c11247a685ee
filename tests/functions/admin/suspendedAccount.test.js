import { getSuspension } from '@mapire/domain/accounts';
import { callAccountAction } from '../../../dev/seed/adminActions.js';
import { FINANCING, LAPTOP_FIELDS, seedShop } from '../../support/orders.js';
import { setUpServer } from '../../support/server.js';
import { createCitizen, createStaff } from '../../support/users.js';

const server = setUpServer();

let admin;
let citizen;
beforeEach(async () => {
  admin = await createStaff(server, 'admin');
});

const callAsAdmin = (functionName, input) =>
  callAccountAction(server, admin, functionName, citizen, input);

describe('a suspended buyer', () => {
  let shop;
  let order;
  beforeEach(async () => {
    shop = await seedShop(server, LAPTOP_FIELDS);
    citizen = shop.citizen;
    order = await shop.placeOrder({ financing: FINANCING });
    await callAsAdmin('suspendAccount');
  });

  test('can pay an instalment', async () => {
    expect((await shop.payInstalment(order)).payment.status).toBe('approved');
  });

  test('can check an instalment payment that timed out', async () => {
    const { payment } = await shop.payInstalment(order, { cardBehaviour: 'timeout' });
    expect(await server.call('checkPayment', citizen, { paymentId: payment.id })).toMatchObject({
      payment: { id: payment.id },
    });
  });

  test('can expire an instalment request that never arrived', async () => {
    const request = { functionName: 'payInstalment', requestId: 'request' };
    expect(await server.call('expirePaymentRequest', citizen, request)).toMatchObject({
      isExpired: true,
    });
  });

  test('can cancel an order', async () => {
    await shop.cancelOrder(order);
    expect((await shop.getOrder(order)).status).toBe('cancelled');
  });

  test('cannot place an order', async () => {
    await expect(shop.placeOrder()).toBeRefusedWith('account_suspended');
  });
});

describe('an appeal', () => {
  const APPEAL_TEXT = 'Me robaron el teléfono ese día.';
  const LATER_APPEAL_TEXT = 'Les pido que lo revisen otra vez.';

  beforeEach(async () => {
    citizen = await createCitizen(server);
    await callAsAdmin('suspendAccount');
    await sendAppeal(APPEAL_TEXT);
  });

  const sendAppeal = (text) => server.call('appealSuspension', citizen, { text });
  const getAppeal = async () =>
    getSuspension(await server.getDocument(`accounts/${citizen.uid}`)).appeal;

  test("keeps the admin's reply when it is rejected", async () => {
    await callAsAdmin('rejectAppeal', { note: 'Hay más denuncias.' });
    expect(await getAppeal()).toEqual({
      status: 'rejected',
      text: APPEAL_TEXT,
      reply: 'Hay más denuncias.',
    });
  });

  test('is not reopened by a second one', async () => {
    await callAsAdmin('rejectAppeal');
    await sendAppeal(LATER_APPEAL_TEXT);
    expect(await getAppeal()).toMatchObject({ status: 'rejected', text: APPEAL_TEXT });
  });

  test('is accepted again for a later suspension', async () => {
    await callAsAdmin('reactivateAccount');
    await callAsAdmin('suspendAccount');
    await sendAppeal(LATER_APPEAL_TEXT);
    expect(await getAppeal()).toMatchObject({ status: 'open', text: LATER_APPEAL_TEXT });
  });

  test('cannot be rejected once the account is active', async () => {
    await callAsAdmin('reactivateAccount');
    await expect(callAsAdmin('rejectAppeal')).toBeRefusedWith('appeal_not_open');
  });

  test('cannot be sent once the account is active', async () => {
    await callAsAdmin('reactivateAccount');
    await expect(sendAppeal(APPEAL_TEXT)).toBeRefusedWith('account_not_suspended');
  });
});
