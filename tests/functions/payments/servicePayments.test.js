import { calculateWalletCredit, calculateWalletDebit } from '@mapire/domain/money';
import { TEST_CONTRACT_NUMBERS, TEST_TOPUP_NUMBERS } from '../../../dev/fakes/testNumbers.js';
import {
  buildCardChoice,
  buildWalletChoice,
  getNetChargedVesCents,
  getVerifiedWallet,
} from '../../support/money.js';
import { collectOutcomes, setUpServer } from '../../support/server.js';
import {
  BILL_VES_CENTS,
  buildBillRequest,
  buildTopupRequest,
  INITIAL_BALANCE_USD_CENTS,
  seedServicePayer,
  USD_TO_VES,
} from '../../support/servicePayments.js';
import { createCitizen } from '../../support/users.js';

const server = setUpServer();

let citizen;
beforeEach(async () => {
  citizen = await seedServicePayer(server);
});

const getBill = (contractNumber) =>
  server.call('getBill', citizen, { billerId: 'corpoelec', contractNumber });

const payBill = (overrides) => server.call('payBill', citizen, buildBillRequest(overrides));

async function lookUpContract(behaviour) {
  const contractNumber = TEST_CONTRACT_NUMBERS[behaviour];
  return { contractNumber, amountVesCents: (await getBill(contractNumber)).amountVesCents };
}

const SERVICES = [
  {
    functionName: 'sendTopup',
    providerName: 'topupProvider',
    buildRequest: (behaviour) => buildTopupRequest({ phoneNumber: TEST_TOPUP_NUMBERS[behaviour] }),
    listDeliveries: () => server.providers.topupProvider.listTopups(),
  },
  {
    functionName: 'payBill',
    providerName: 'billProvider',
    buildRequest: async (behaviour) => buildBillRequest(await lookUpContract(behaviour)),
    listDeliveries: () => server.providers.billProvider.listBillPayments(),
  },
];

describe.each(SERVICES)('$functionName', (service) => {
  const { functionName, providerName, buildRequest, listDeliveries } = service;

  async function getTotals() {
    const { balanceUsdCents } = await getVerifiedWallet(server, citizen);
    return {
      deliveryCount: (await listDeliveries()).length,
      cardVesCents: await getNetChargedVesCents(server),
      walletChangeUsdCents: balanceUsdCents - INITIAL_BALANCE_USD_CENTS,
    };
  }

  describe.each(['card', 'wallet'])('paid by %s', (method) => {
    async function payService(behaviour) {
      const request = await buildRequest(behaviour);
      const debitUsdCents = calculateWalletDebit(request.amountVesCents, USD_TO_VES);
      if (method === 'wallet') request.paymentChoice = buildWalletChoice(debitUsdCents);
      return (await server.call(functionName, citizen, request)).payment;
    }

    const getExpectedCost = ({ amountVesCents, amountUsdCents }) =>
      method === 'card'
        ? { cardVesCents: amountVesCents, walletChangeUsdCents: 0 }
        : { cardVesCents: 0, walletChangeUsdCents: -amountUsdCents };

    test('is charged and delivered once when the provider confirms', async () => {
      const payment = await payService('confirmed');
      expect(payment).toMatchObject({ pendingStep: null, fulfilmentRef: expect.any(String) });
      expect(await getTotals()).toEqual({ deliveryCount: 1, ...getExpectedCost(payment) });
    });

    test('is refunded to the wallet when the provider fails', async () => {
      const payment = await payService('failed');
      const { cardVesCents } = getExpectedCost(payment);
      expect(payment).toMatchObject({ status: 'refunded', pendingStep: null });
      expect(await getTotals()).toEqual({
        deliveryCount: 0,
        cardVesCents,
        walletChangeUsdCents: calculateWalletCredit(cardVesCents, USD_TO_VES),
      });
    });

    test.each(['timeout', 'lostReply'])('is delivered once after a %s', async (behaviour) => {
      const payment = await payService(behaviour);
      expect(payment.pendingStep).toBe('fulfil');

      await server.runJob('reconcilePayments');

      expect(await server.getDocument(`payments/${payment.id}`)).toMatchObject({
        status: 'approved',
        pendingStep: null,
      });
      expect(await getTotals()).toEqual({ deliveryCount: 1, ...getExpectedCost(payment) });
    });

    test('is not refunded while the provider does not reply', async () => {
      const payment = await payService('slow');
      await server.runJob('reconcilePayments');
      expect((await server.getDocument(`payments/${payment.id}`)).pendingStep).toBe('fulfil');
      expect(await getTotals()).toEqual({ deliveryCount: 1, ...getExpectedCost(payment) });
    });
  });

  test('delivers nothing when the card is declined', async () => {
    const request = await buildRequest('confirmed');
    const paymentChoice = buildCardChoice(request.amountVesCents, 'declined');
    const { payment } = await server.call(functionName, citizen, { ...request, paymentChoice });
    expect(payment).toMatchObject({ status: 'declined', declineReason: 'card_declined' });
    expect(await getTotals()).toEqual({
      deliveryCount: 0,
      cardVesCents: 0,
      walletChangeUsdCents: 0,
    });
  });

  test('returns the first payment for a repeated requestId', async () => {
    const request = await buildRequest('confirmed');
    const { payment } = await server.call(functionName, citizen, request);
    expect(await server.call(functionName, citizen, request)).toMatchObject({ payment });
    expect(await getNetChargedVesCents(server)).toBe(request.amountVesCents);
  });

  test('refuses a second attempt while the first is unconfirmed', async () => {
    const request = await buildRequest('timeout');
    await server.call(functionName, citizen, request);
    await expect(
      server.call(functionName, citizen, { ...request, requestId: 'second' }),
    ).toBeRefusedWith('payment_pending');
  });

  test('refuses and charges nothing without its provider', async () => {
    const overrides = { providers: { [providerName]: undefined } };
    await expect(
      server.call(functionName, citizen, await buildRequest('confirmed'), overrides),
    ).toBeRefusedWith('provider_not_configured');
    expect(await server.listDocuments('payments')).toEqual([]);
  });
});

test('sendTopup refuses an amount that the operator does not offer', async () => {
  const request = buildTopupRequest({ amountVesCents: 123, paymentChoice: buildCardChoice(123) });
  await expect(server.call('sendTopup', citizen, request)).toBeRefusedWith(
    'topup_amount_unavailable',
  );
});

describe('getBill', () => {
  test("returns the amount due without the holder's surname", async () => {
    expect(await getBill(' 1000-0275 4821 ')).toEqual({
      billerName: 'Corpoelec',
      contractNumber: '100002754821',
      holderName: 'María R.',
      amountVesCents: BILL_VES_CENTS,
    });
  });

  test.each([
    ['unknown', 'contract_not_found'],
    ['unreachable', 'biller_unreachable'],
  ])('refuses an %s contract with %s', async (behaviour, expectedReason) => {
    await expect(getBill(TEST_CONTRACT_NUMBERS[behaviour])).toBeRefusedWith(expectedReason);
  });

  test('refuses an inactive biller', async () => {
    await server.db.doc('billers/corpoelec').update({ active: false });
    await expect(getBill(TEST_CONTRACT_NUMBERS.confirmed)).toBeRefusedWith('biller_unavailable');
  });
});

describe('payBill', () => {
  test('refuses with the new amount when it has changed since the look-up', async () => {
    const contract = await lookUpContract('amountChanges');
    const { amountVesCents } = await getBill(contract.contractNumber);
    await expect(payBill(contract)).rejects.toMatchObject({
      details: { reason: 'bill_amount_changed', bill: { amountVesCents } },
    });
    expect(await getNetChargedVesCents(server)).toBe(0);
  });

  test('refuses a bill that has been paid', async () => {
    await payBill();
    await expect(payBill()).toBeRefusedWith('bill_already_paid');
  });

  test('refuses a bill that someone else paid during the look-up', async () => {
    const { billProvider } = server.providers;
    async function getOutdatedBill(contract) {
      const bill = await billProvider.getBill(contract);
      await server.call('payBill', await createCitizen(server), buildBillRequest());
      return bill;
    }
    const providers = { billProvider: { ...billProvider, getBill: getOutdatedBill } };

    await expect(
      server.call('payBill', citizen, buildBillRequest(), { providers }),
    ).toBeRefusedWith('payment_pending');
    expect(await getNetChargedVesCents(server)).toBe(BILL_VES_CENTS);
  });

  test('charges one of two people who pay the same bill at once', async () => {
    const payers = [citizen, await createCitizen(server)];
    await collectOutcomes(payers.map((payer) => server.call('payBill', payer, buildBillRequest())));
    expect(await getNetChargedVesCents(server)).toBe(BILL_VES_CENTS);
  });
});
