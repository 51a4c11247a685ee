import { randomUUID } from 'node:crypto';
import { ERROR_MESSAGES } from '@mapire/domain/errors';
import { rateSchema } from '@mapire/domain/rates';
import { createFakeCardTokenizer } from '../../dev/fakes/cardTokenizer.js';
import { createFakePaymentProviders } from '../../dev/fakes/paymentProviders.js';
import {
  TEST_CARD_NUMBERS,
  TEST_CONTRACT_NUMBERS,
  TEST_TOPUP_NUMBERS,
} from '../../dev/fakes/testNumbers.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// Each call of `createProviders` stands for a new process.
const ADAPTERS = [
  {
    name: 'fake',
    createProviders: () => createFakePaymentProviders(server.db),
    cardTokenizer: createFakeCardTokenizer(),
    cardNumbers: TEST_CARD_NUMBERS,
    phoneNumbers: TEST_TOPUP_NUMBERS,
    contractNumbers: TEST_CONTRACT_NUMBERS,
  },
];

const buildRequest = (fields) => ({ idempotencyKey: randomUUID(), amountVesCents: 500, ...fields });

describe.each(ADAPTERS)('the $name', (adapter) => {
  const { createProviders, cardTokenizer, cardNumbers, phoneNumbers, contractNumbers } = adapter;

  const tokenizeCard = (number) =>
    cardTokenizer.tokenize({
      number,
      expiry: { month: 12, year: 2039 },
      securityCode: '123',
      holderName: 'María Rodríguez',
      type: 'credit',
      origin: 'international',
    });

  const buildCharge = async (behaviour) =>
    buildRequest({ userId: 'user', cardToken: await tokenizeCard(cardNumbers[behaviour]) });

  const buildContract = (behaviour) => ({
    billerId: 'corpoelec',
    contractNumber: contractNumbers[behaviour],
  });

  describe.each([
    {
      interfaceName: 'PaymentGateway',
      statuses: ['approved', 'declined'],
      buildOperation: buildCharge,
      sendOperation: (request) => createProviders().paymentGateway.charge(request),
      getOutcome: (key) => createProviders().paymentGateway.getCharge(key),
    },
    {
      interfaceName: 'TopupProvider',
      statuses: ['confirmed', 'failed'],
      buildOperation: (behaviour) =>
        buildRequest({ operatorId: 'digitel', phoneNumber: phoneNumbers[behaviour] }),
      sendOperation: (request) => createProviders().topupProvider.sendTopup(request),
      getOutcome: (key) => createProviders().topupProvider.getTopup(key),
    },
    {
      interfaceName: 'BillProvider',
      statuses: ['confirmed', 'failed'],
      buildOperation: (behaviour) => buildRequest(buildContract(behaviour)),
      sendOperation: (request) => createProviders().billProvider.payBill(request),
      getOutcome: (key) => createProviders().billProvider.getBillPayment(key),
    },
  ])('$interfaceName', ({ statuses, buildOperation, sendOperation, getOutcome }) => {
    const [successStatus] = statuses;

    test.each(statuses)('resolves to the status %s', async (status) => {
      expect(await sendOperation(await buildOperation(status))).toMatchObject({ status });
    });

    test('returns the first reference for a repeated idempotencyKey', async () => {
      const request = await buildOperation(successStatus);
      const { reference } = await sendOperation(request);
      expect(reference).toEqual(expect.any(String));
      expect(await sendOperation(request)).toMatchObject({ reference });
    });

    test('reports null for a request that it never received', async () => {
      const request = await buildOperation('timeout');
      await expect(sendOperation(request)).rejects.toThrow();
      expect(await getOutcome(request.idempotencyKey)).toBeNull();
    });

    test('reports the outcome of a request whose reply was lost', async () => {
      const request = await buildOperation('lostReply');
      await expect(sendOperation(request)).rejects.toThrow();
      expect(await getOutcome(request.idempotencyKey)).toMatchObject({ status: successStatus });
    });
  });

  test('CardTokenizer returns a token that does not hold the card number', async () => {
    expect(await tokenizeCard(cardNumbers.approved)).not.toContain(cardNumbers.approved);
  });

  test.each(['declined', 'insufficientFunds'])(
    'PaymentGateway gives a %s card a declineReason that has a message',
    async (behaviour) => {
      const outcome = await createProviders().paymentGateway.charge(await buildCharge(behaviour));
      expect(ERROR_MESSAGES).toHaveProperty(outcome.declineReason);
    },
  );

  test('PaymentGateway refunds part of a charge once per idempotencyKey', async () => {
    const { paymentGateway } = createProviders();
    const charge = await paymentGateway.charge(await buildCharge('approved'));
    const request = buildRequest({ chargeReference: charge.reference, amountVesCents: 200 });
    const { reference } = await paymentGateway.refund(request);
    expect(await paymentGateway.refund(request)).toEqual({ status: 'approved', reference });
  });

  test('BillProvider reports an unknown contract', async () => {
    const bill = await createProviders().billProvider.getBill(buildContract('unknown'));
    expect(bill).toEqual({ status: 'not_found' });
  });

  test('BillProvider reports nothing due once a payment is confirmed', async () => {
    const { billProvider } = createProviders();
    const contract = buildContract('confirmed');
    const { amountVesCents } = await billProvider.getBill(contract);
    await billProvider.payBill(buildRequest({ ...contract, amountVesCents }));
    expect(await billProvider.getBill(contract)).toEqual({
      status: 'found',
      holderName: expect.any(String),
      amountVesCents: 0,
    });
  });

  test('RateSource returns a value date and a decimal string', async () => {
    const rate = await createProviders().rateSource.fetchRate();
    expect(rateSchema.safeParse(rate).error).toBeUndefined();
  });
});
