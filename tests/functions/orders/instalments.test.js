import { DAY_MS, getCaracasDayStart } from '@mapire/domain/time';
import { fundWallet, seedRate } from '../../support/money.js';
import { FINANCING, LAPTOP_FIELDS, seedShop } from '../../support/orders.js';
import { collectOutcomes, repeatInParallel, setUpServer } from '../../support/server.js';

const server = setUpServer();

const DOWN_PAYMENT_VES_CENTS = 360000;
const INITIAL_BALANCES = { balanceUsdCents: 3500, points: 0, stock: 10, chargedVesCents: 0 };

let shop;
let order;
let firstDueTime;
beforeEach(async () => {
  shop = await seedShop(server, LAPTOP_FIELDS);
  await fundWallet(server, shop.citizen, INITIAL_BALANCES);
  order = await shop.placeOrder({ financing: FINANCING });
  firstDueTime = getCaracasDayStart((await shop.listInstalments(order))[0].dueDate);
});

const listStatuses = async () => (await shop.listInstalments(order)).map(({ status }) => status);
const getFirstStatus = async () => (await listStatuses())[0];

describe('a financed order', () => {
  test('charges the down payment and schedules the rest', async () => {
    expect(await shop.getBalances()).toMatchObject({ chargedVesCents: DOWN_PAYMENT_VES_CENTS });
    expect(await shop.listInstalments(order)).toMatchObject(
      Array(6).fill({ amountUsdCents: 3500, status: 'due' }),
    );
  });

  test('has no instalments until it is paid', async () => {
    const declinedOrder = await shop.placeOrder({
      financing: FINANCING,
      cardBehaviour: 'declined',
    });
    expect(await shop.listInstalments(declinedOrder)).toEqual([]);
  });

  test('is refused with a down payment under 30%', async () => {
    const financing = { ...FINANCING, downPaymentUsdCents: 8999 };
    await expect(shop.placeOrder({ financing })).toBeRefusedWith('down_payment_too_low');
  });

  test('is refused with an overdue instalment that no job has marked yet', async () => {
    const options = { financing: FINANCING, now: firstDueTime + 5 * DAY_MS };
    await expect(shop.placeOrder(options)).toBeRefusedWith('financing_overdue');
  });
});

describe('payInstalment', () => {
  test("charges a card at that day's rate", async () => {
    await seedRate(server, '50.00');
    await shop.payInstalment(order);
    expect(await getFirstStatus()).toBe('paid');
    expect(await shop.getBalances()).toMatchObject({
      chargedVesCents: DOWN_PAYMENT_VES_CENTS + 3500 * 50,
    });
  });

  test('debits the wallet', async () => {
    await shop.payInstalment(order, { method: 'wallet' });
    expect(await getFirstStatus()).toBe('paid');
    expect(await shop.getBalances()).toMatchObject({ balanceUsdCents: 0 });
  });

  test('refuses to skip an instalment', async () => {
    await expect(shop.payInstalment(order, { index: 2 })).toBeRefusedWith(
      'instalment_out_of_order',
    );
  });

  test('accepts another card after a decline', async () => {
    await shop.payInstalment(order, { cardBehaviour: 'declined' });
    await shop.payInstalment(order);
    expect(await listStatuses()).toEqual(['paid', ...Array(5).fill('due')]);
  });

  test('refuses a second attempt while the first is pending', async () => {
    await shop.payInstalment(order, { cardBehaviour: 'lostReply' });
    await expect(shop.payInstalment(order)).toBeRefusedWith('payment_pending');
  });

  test('charges once when two phones pay at the same time', async () => {
    await collectOutcomes(repeatInParallel(2, () => shop.payInstalment(order)));
    expect(await shop.getBalances()).toMatchObject({
      chargedVesCents: DOWN_PAYMENT_VES_CENTS + 3500 * 40,
    });
  });
});

describe('cashback', () => {
  test('at delivery covers what has been paid so far', async () => {
    await shop.payInstalment(order);
    await shop.changeStatus(order, 'delivered');
    expect(await shop.getBalances()).toMatchObject({ balanceUsdCents: 3500 + 625, points: 300 });
  });

  test('reaches the percentage of the total with the last instalment', async () => {
    await shop.changeStatus(order, 'delivered');
    await shop.payInstalment(order, { method: 'wallet' });
    for (const index of [2, 3, 4, 5, 6]) await shop.payInstalment(order, { index });
    expect(await shop.getBalances()).toMatchObject({ balanceUsdCents: 1500, points: 300 });
  });
});

describe('cancellation', () => {
  test('returns each paid instalment to the method that paid it', async () => {
    await shop.payInstalment(order, { method: 'wallet' });
    await seedRate(server, '50.00');
    await shop.payInstalment(order, { index: 2 });
    await shop.cancelOrder(order);
    expect(await shop.getBalances()).toEqual(INITIAL_BALANCES);
  });

  test('cancels the instalments', async () => {
    await shop.cancelOrder(order);
    expect(await listStatuses()).toEqual(Array(6).fill('cancelled'));
  });

  test('refunds an instalment whose approval arrives afterwards', async () => {
    await shop.payInstalment(order, { cardBehaviour: 'lostReply' });
    await shop.cancelOrder(order);
    await server.runJob('reconcilePayments');
    expect(await shop.getBalances()).toEqual(INITIAL_BALANCES);
  });
});

describe('scheduled jobs', () => {
  const runJob = (name, offsetMs) => server.runJob(name, { now: firstDueTime + offsetMs });
  const listLaterPushTitles = () =>
    shop
      .listPushes()
      .slice(1)
      .map(({ title }) => title);

  test('no reminder is sent more than 3 days before the due date', async () => {
    await runJob('sendInstalmentReminders', -3 * DAY_MS - 1);
    expect(listLaterPushTitles()).toEqual([]);
  });

  test('one reminder is sent from then on', async () => {
    await runJob('sendInstalmentReminders', -3 * DAY_MS);
    await runJob('sendInstalmentReminders', -2 * DAY_MS);
    expect(listLaterPushTitles()).toEqual(['Tu cuota vence pronto']);
  });

  test.each([
    [5 * DAY_MS - 1, 'due'],
    [5 * DAY_MS, 'overdue'],
  ])(
    '%i ms after the start of its due date an instalment is %s',
    async (offsetMs, expectedStatus) => {
      await runJob('markOverdueInstalments', offsetMs);
      expect(await getFirstStatus()).toBe(expectedStatus);
    },
  );

  test('a paid instalment does not become overdue', async () => {
    await shop.payInstalment(order);
    await runJob('markOverdueInstalments', 5 * DAY_MS);
    expect(await getFirstStatus()).toBe('paid');
  });

  test('an overdue instalment can be paid', async () => {
    await runJob('markOverdueInstalments', 5 * DAY_MS);
    await shop.payInstalment(order);
    expect(await getFirstStatus()).toBe('paid');
  });
});
