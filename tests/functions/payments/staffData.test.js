import { randomUUID } from 'node:crypto';
import { DAY_MS, getCaracasDate } from '@mapire/domain/time';
import { requireCurrentRate } from '@mapire/functions/src/rates/currentRate.js';
import { BILLERS } from '../../../dev/seed/servicePaymentData.js';
import { seedRate } from '../../support/money.js';
import { setUpServer } from '../../support/server.js';
import { createStaff } from '../../support/users.js';

const server = setUpServer();

// 21:30 on 8 January in Caracas, when the UTC date is already the 9th.
const NOW = Date.parse('2027-01-09T01:30:00Z');
const RATE = { date: getCaracasDate(NOW), usdToVes: '104.5000' };
const RATE_INPUT = { ...RATE, isLargeChangeConfirmed: false };
const BILLER_INPUT = { ...BILLERS[0], expectedRevision: 0 };
const AMOUNTS_INPUT = {
  operatorId: 'digitel',
  amountsVesCents: [900, 500, 900],
  expectedRevision: 0,
};

let admin;
beforeEach(async () => {
  admin = await createStaff(server, 'catalogue_admin');
  await seedRate(server, '100.0000', NOW - DAY_MS);
});

const getCurrentRate = (now = NOW) => requireCurrentRate(server.buildContext({ now }));

function callAsStaff(name, input, caller = admin) {
  return server.call(name, caller, { ...input, requestId: randomUUID() }, { now: NOW });
}

const saveRate = (overrides) => callAsStaff('saveExchangeRate', { ...RATE_INPUT, ...overrides });

function runRateFetch(overrides) {
  const rateSource = { fetchRate: async () => ({ ...RATE, ...overrides }) };
  return server.runJob('fetchExchangeRate', { now: NOW, providers: { rateSource } });
}

describe.each([
  ['saveExchangeRate', RATE_INPUT],
  ['saveBiller', BILLER_INPUT],
  ['saveTopupAmounts', AMOUNTS_INPUT],
])('%s', (name, input) => {
  test('leaves an audit record', async () => {
    await callAsStaff(name, input);
    expect(await server.listDocuments('auditLog')).toMatchObject([
      { action: name, actorId: admin.uid },
    ]);
  });

  test('refuses another role', async () => {
    const operator = await createStaff(server, 'operator');
    await expect(callAsStaff(name, input, operator)).toBeRefusedWith('role_required');
  });
});

describe('fetchExchangeRate', () => {
  test("stores the source's rate", async () => {
    await runRateFetch();
    expect(await getCurrentRate()).toBe('104.5000');
  });

  test("puts tomorrow's rate in force only tomorrow in Caracas", async () => {
    await runRateFetch({ date: '2027-01-09' });
    expect([await getCurrentRate(), await getCurrentRate(NOW + DAY_MS)]).toEqual([
      '100.0000',
      '104.5000',
    ]);
  });

  test('keeps a rate that staff entered', async () => {
    await saveRate({ usdToVes: '101.0000' });
    await runRateFetch();
    expect(await getCurrentRate()).toBe('101.0000');
  });

  test.each([
    { usdToVes: '0' },
    { usdToVes: 104.5 },
    { usdToVes: '10.45' },
    { date: '2072-01-08' },
  ])('fails and stores nothing for %j', async (overrides) => {
    await expect(runRateFetch(overrides)).rejects.toBeDefined();
    expect(await server.listDocuments('rates')).toHaveLength(1);
  });

  test('does nothing without a source', async () => {
    await server.runJob('fetchExchangeRate', { providers: { rateSource: undefined } });
    expect(await server.listDocuments('rates')).toHaveLength(1);
  });
});

describe('a rate entered by hand', () => {
  test.each(['110.0001', '89.9999'])('needs confirmation at %s', async (usdToVes) => {
    await expect(saveRate({ usdToVes })).toBeRefusedWith('rate_change_unconfirmed');
  });

  test.each([
    { usdToVes: '110.0000', isLargeChangeConfirmed: false },
    { usdToVes: '150.0000', isLargeChangeConfirmed: true },
  ])('is accepted with %j', async (overrides) => {
    await saveRate(overrides);
    expect(await getCurrentRate()).toBe(overrides.usdToVes);
  });

  test.each(['2027-01-07', '2027-01-14'])('is refused for the date %s', async (date) => {
    await expect(saveRate({ date })).toBeRefusedWith('rate_date_invalid');
  });
});

test.each([
  ['saveBiller', BILLER_INPUT],
  ['saveTopupAmounts', AMOUNTS_INPUT],
])('%s refuses a form that was opened before another edit', async (name, input) => {
  const edit = { ...input, expectedRevision: 1 };
  await callAsStaff(name, input);
  await callAsStaff(name, edit);
  await expect(callAsStaff(name, edit)).toBeRefusedWith('revision_conflict');
});

test("a new biller cannot take another's code", async () => {
  await callAsStaff('saveBiller', BILLER_INPUT);
  await expect(callAsStaff('saveBiller', BILLER_INPUT)).toBeRefusedWith('biller_code_taken');
});

test('a biller is stored with a sortName without accents or case', async () => {
  await callAsStaff('saveBiller', { ...BILLER_INPUT, name: 'Águila Gas' });
  expect(await server.listDocuments('billers')).toMatchObject([{ sortName: 'aguila gas' }]);
});

test('top-up amounts are stored in ascending order, without repeats', async () => {
  await callAsStaff('saveTopupAmounts', AMOUNTS_INPUT);
  expect((await server.getDocument('topupOperators/digitel')).amountsVesCents).toEqual([500, 900]);
});
