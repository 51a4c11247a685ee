import { advancePayment } from '@mapire/functions/src/payments/advancePayment.js';
import { createPayment } from '@mapire/functions/src/payments/createPayment.js';
import { requestCardRefund } from '@mapire/functions/src/payments/refunds.js';
import { TEST_TOPUP_NUMBERS } from '../../../dev/fakes/testNumbers.js';
import {
  buildCardChoice,
  buildWalletChoice,
  fundWallet,
  getNetChargedVesCents,
  getVerifiedWallet,
  listWalletEntries,
  seedRate,
} from '../../support/money.js';
import { collectOutcomes, repeatInParallel, setUpServer } from '../../support/server.js';
import {
  buildTopupRequest,
  INITIAL_BALANCE_USD_CENTS,
  seedServicePayer,
  TOPUP,
} from '../../support/servicePayments.js';
import { createCitizen, createPhoneNumber } from '../../support/users.js';

const server = setUpServer();
const WALLET_CHOICE = buildWalletChoice(TOPUP.debitUsdCents);

let citizen;
beforeEach(async () => {
  citizen = await seedServicePayer(server);
});

const sendRequest = (request, overrides) => server.call('sendTopup', citizen, request, overrides);
const getBalance = async () => (await getVerifiedWallet(server, citizen)).balanceUsdCents;
const listPushes = () => server.providers.pushGateway.listMessages(citizen.uid);

async function payByCard(behaviour, overrides) {
  const paymentChoice = { ...buildCardChoice(TOPUP.vesCents, behaviour), shouldSaveCard: true };
  return (await sendRequest(buildTopupRequest({ paymentChoice }), overrides)).payment;
}

function overrideGateway(methods) {
  return { providers: { paymentGateway: { ...server.providers.paymentGateway, ...methods } } };
}

describe('a card payment', () => {
  test.each(['timeout', 'lostReply'])('is charged once after a %s', async (behaviour) => {
    const { id, status } = await payByCard(behaviour);
    expect(status).toBe('pending');

    const { payment } = await server.call('checkPayment', citizen, { paymentId: id });

    expect(payment).toMatchObject({ status: 'approved', pendingStep: null });
    expect(await getNetChargedVesCents(server)).toBe(TOPUP.vesCents);
  });

  test('is settled once when the user and the schedule check it at once', async () => {
    const { id } = await payByCard('lostReply');
    await Promise.all([
      server.call('checkPayment', citizen, { paymentId: id }),
      server.runJob('reconcilePayments'),
    ]);
    expect(listPushes()).toMatchObject([{ deepLink: `/payments/${id}` }]);
  });

  test('is listed in the wallet without changing the balance', async () => {
    const { id } = await payByCard('approved');
    expect(await listWalletEntries(server, citizen)).toContainEqual(
      expect.objectContaining({ refId: id, amountUsdCents: 0, cardVesCents: -TOPUP.vesCents }),
    );
  });

  test('is refused without a gateway', async () => {
    await expect(
      payByCard('approved', { providers: { paymentGateway: undefined } }),
    ).toBeRefusedWith('provider_not_configured');
  });

  test('sends no push when it is declined at once', async () => {
    await payByCard('declined');
    expect(listPushes()).toEqual([]);
  });

  test('sends a push when it is declined after a timeout', async () => {
    await payByCard(
      'declined',
      overrideGateway({ charge: () => Promise.reject(new Error('down')) }),
    );
    await server.runJob('reconcilePayments');
    expect(listPushes()).toMatchObject([{ title: 'Recarga Digitel: tarjeta rechazada' }]);
  });

  test.each([
    ['approved', 1],
    ['declined', 0],
  ])('that is %s leaves %d saved cards', async (behaviour, expectedCount) => {
    await payByCard(behaviour);
    expect(await server.listDocuments('savedCards')).toHaveLength(expectedCount);
  });

  test('saves no card unless the user asks', async () => {
    await sendRequest(buildTopupRequest());
    expect(await server.listDocuments('savedCards')).toEqual([]);
  });
});

describe('a wallet payment', () => {
  test('is refused when the rate has changed the confirmed amount', async () => {
    await seedRate(server, '900.00');
    await expect(sendRequest(buildTopupRequest({ paymentChoice: WALLET_CHOICE }))).toBeRefusedWith(
      'price_changed',
    );
    expect(await getBalance()).toBe(INITIAL_BALANCE_USD_CENTS);
  });

  test('cannot spend the same balance twice in parallel', async () => {
    const overrides = { amountVesCents: 500_000, paymentChoice: buildWalletChoice(526) };
    const outcomes = await collectOutcomes(
      repeatInParallel(2, () =>
        sendRequest(buildTopupRequest({ ...overrides, phoneNumber: createPhoneNumber() })),
      ),
    );
    expect(outcomes).toEqual(['success', 'wallet_balance_insufficient']);
    expect(await getBalance()).toBe(INITIAL_BALANCE_USD_CENTS - 526);
  });
});

test('the wallet refuses to make the points negative', async () => {
  await expect(fundWallet(server, citizen, { points: -1 })).toBeRefusedWith('points_insufficient');
});

test('a payment is refused when there is no rate', async () => {
  await server.db.recursiveDelete(server.db.collection('rates'));
  await expect(sendRequest(buildTopupRequest())).toBeRefusedWith('rate_unavailable');
});

test.each([-1, 0.5, 1e300, null, '200000'])('the amount %p is refused', async (amountVesCents) => {
  const request = buildTopupRequest({ paymentChoice: buildCardChoice(amountVesCents) });
  await expect(sendRequest(request)).toBeRefusedWith('invalid_input');
});

test('a failed card top-up is refunded at the rate it was paid at, rounded down', async () => {
  const paymentChoice = buildCardChoice(TOPUP.vesCents, 'lostReply');
  await sendRequest(buildTopupRequest({ paymentChoice, phoneNumber: TEST_TOPUP_NUMBERS.failed }));
  await seedRate(server, '500.00');
  await server.runJob('reconcilePayments');
  expect(await getBalance()).toBe(INITIAL_BALANCE_USD_CENTS + TOPUP.creditUsdCents);
});

test("checkPayment refuses another user's payment", async () => {
  const { id } = await payByCard('approved');
  await expect(
    server.call('checkPayment', await createCitizen(server), { paymentId: id }),
  ).toBeRefusedWith('payment_not_found');
});

describe('expirePaymentRequest', () => {
  const expireRequest = ({ requestId }) =>
    server.call('expirePaymentRequest', citizen, { functionName: 'sendTopup', requestId });

  test('returns the payment of a request that arrived', async () => {
    const request = buildTopupRequest();
    const { payment } = await sendRequest(request);
    expect(await expireRequest(request)).toMatchObject({ payment });
  });

  test('stops a request that arrives later from charging', async () => {
    const request = buildTopupRequest();
    await expireRequest(request);
    expect(await sendRequest(request)).toMatchObject({ isExpired: true, payment: null });
    expect(await getNetChargedVesCents(server)).toBe(0);
  });
});

describe('with a custom payment kind', () => {
  const buildContext = (kind) => ({
    ...server.buildContext(),
    caller: citizen,
    paymentKinds: { sample: kind },
  });

  function createSamplePayment(paymentChoice = buildCardChoice(TOPUP.vesCents)) {
    return server.db.runTransaction((transaction) =>
      createPayment(transaction, buildContext({}), {
        kind: 'sample',
        paymentChoice,
        amountVesCents: TOPUP.vesCents,
        amountUsdCents: TOPUP.debitUsdCents,
        title: 'Compra',
        subtitle: 'Ejemplo',
      }),
    );
  }

  async function requestRefund(refundVesCents) {
    const payment = await advancePayment(buildContext({}), await createSamplePayment());
    await server.db.runTransaction(async (transaction) =>
      requestCardRefund(transaction, buildContext({}), payment, refundVesCents),
    );
  }

  test.each([
    ['card', buildCardChoice(TOPUP.vesCents)],
    ['wallet', WALLET_CHOICE],
  ])('an approval with shouldRefund is refunded to the %s', async (_method, paymentChoice) => {
    const context = buildContext({ onApproved: () => ({ shouldRefund: true }) });
    const payment = await advancePayment(context, await createSamplePayment(paymentChoice));
    expect(payment).toMatchObject({ status: 'refunded', pendingStep: null });
    expect(await getNetChargedVesCents(server)).toBe(0);
    expect(await getBalance()).toBe(INITIAL_BALANCE_USD_CENTS);
  });

  test('a crash between the charge and its settlement charges once', async () => {
    const paymentId = await createSamplePayment();
    const crashingKind = { onApproved: () => Promise.reject(new Error('crash')) };
    await expect(advancePayment(buildContext(crashingKind), paymentId)).rejects.toThrow('crash');

    expect((await advancePayment(buildContext({}), paymentId)).status).toBe('approved');
    expect(await getNetChargedVesCents(server)).toBe(TOPUP.vesCents);
  });

  test('a refund that the gateway declines is retried until it succeeds', async () => {
    await requestRefund(50_000);
    await server.runJob(
      'reconcilePayments',
      overrideGateway({ refund: () => ({ status: 'declined' }) }),
    );
    await server.runJob('reconcilePayments');
    expect(await getNetChargedVesCents(server)).toBe(TOPUP.vesCents - 50_000);
  });

  test('a refund cannot exceed the charge', async () => {
    await expect(requestRefund(TOPUP.vesCents + 1)).rejects.toThrow('refundVesCents 200001');
  });
});
