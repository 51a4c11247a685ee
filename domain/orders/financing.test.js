import fc from 'fast-check';
import { getCaracasDate } from '../time/index.js';
import {
  buildInstalmentSchedule,
  calculateMinDownPayment,
  getDownPaymentRefusalReason,
  getFinancingRefusalReason,
  isInstalmentOverdue,
} from './financing.js';
import { sumBy } from './sumBy.js';

describe('buildInstalmentSchedule', () => {
  // 21:00 on 31 January in Caracas.
  const UNEVEN_TERMS = {
    totalUsdCents: 14286,
    downPaymentUsdCents: 4286,
    instalmentCount: 3,
    paidAt: '2027-02-01T01:00:00Z',
  };

  test('splits the remainder into equal monthly instalments', () => {
    const schedule = buildInstalmentSchedule({
      totalUsdCents: 30000,
      downPaymentUsdCents: 9000,
      instalmentCount: 6,
      paidAt: '2027-01-08T14:00:00Z',
    });
    expect(schedule).toEqual(
      [1, 2, 3, 4, 5, 6].map((index) => ({
        index,
        dueDate: `2027-0${index + 1}-08`,
        amountUsdCents: 3500,
      })),
    );
  });

  test('gives the rounding to the last instalment', () => {
    const amounts = buildInstalmentSchedule(UNEVEN_TERMS).map((entry) => entry.amountUsdCents);
    expect(amounts).toEqual([3333, 3333, 3334]);
  });

  test('counts from the Caracas date, and uses the last day of a shorter month', () => {
    const dueDates = buildInstalmentSchedule(UNEVEN_TERMS).map((entry) => entry.dueDate);
    expect(dueDates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
  });

  test('crosses into a leap year', () => {
    const schedule = buildInstalmentSchedule({ ...UNEVEN_TERMS, paidAt: '2027-11-30T14:00:00Z' });
    expect(schedule.at(-1).dueDate).toBe('2028-02-29');
  });
});

describe('for any financing terms', () => {
  const termsArbitrary = fc
    .record({
      totalUsdCents: fc.integer({ min: 10, max: 100_000_000 }),
      instalmentCount: fc.integer({ min: 1, max: 6 }),
      paidAt: fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2036, 0) }),
    })
    .chain((terms) =>
      fc
        .integer({
          min: calculateMinDownPayment(terms.totalUsdCents),
          max: terms.totalUsdCents - terms.instalmentCount,
        })
        .map((downPaymentUsdCents) => ({ ...terms, downPaymentUsdCents })),
    );

  function checkSchedules(assertSchedule) {
    const property = fc.property(termsArbitrary, (terms) => {
      assertSchedule(buildInstalmentSchedule(terms), terms);
    });
    fc.assert(property, { seed: 58, numRuns: 500 });
  }

  test('the down payment and the instalments add up to the total', () => {
    checkSchedules((schedule, { totalUsdCents, downPaymentUsdCents }) =>
      expect(downPaymentUsdCents + sumBy(schedule, (entry) => entry.amountUsdCents)).toBe(
        totalUsdCents,
      ),
    );
  });

  test('every instalment is at least one cent', () => {
    checkSchedules((schedule) =>
      expect(Math.min(...schedule.map((entry) => entry.amountUsdCents))).toBeGreaterThan(0),
    );
  });

  test('instalment k is due k calendar months after the payment', () => {
    const countMonths = (isoDate) => Number(isoDate.slice(0, 4)) * 12 + Number(isoDate.slice(5, 7));
    checkSchedules((schedule, { paidAt }) =>
      expect(
        schedule.map(({ dueDate }) => countMonths(dueDate) - countMonths(getCaracasDate(paidAt))),
      ).toEqual(schedule.map(({ index }) => index)),
    );
  });
});

test.each([
  [300, 'down_payment_too_low'],
  [301, null],
  [995, null],
  [996, 'down_payment_too_high'],
])('a down payment of %i on 1001 cents in 6 instalments gives %s', (cents, expectedReason) => {
  const terms = { totalUsdCents: 1001, downPaymentUsdCents: cents, instalmentCount: 6 };
  expect(getDownPaymentRefusalReason(terms)).toBe(expectedReason);
});

test.each([
  ['due', '2027-02-13T03:59:59Z', false],
  ['due', '2027-02-13T04:00:00Z', true],
  ['paid', '2027-02-13T04:00:00Z', false],
])('a %s instalment of 8 February, at %s, has isOverdue %s', (status, time, expected) => {
  expect(isInstalmentOverdue({ status, dueDate: '2027-02-08' }, Date.parse(time))).toBe(expected);
});

test.each([
  [null, {}],
  [
    'financing_not_eligible',
    { items: [{ financingEligible: true }, { financingEligible: false }] },
  ],
  ['financing_overdue', { nextInstalment: { status: 'overdue' } }],
  ['financing_total_too_low', { totalUsdCents: 1 }],
])('getFinancingRefusalReason returns %s for %j', (expectedReason, overrides) => {
  const cart = { items: [{ financingEligible: true }], totalUsdCents: 30000, ...overrides };
  expect(getFinancingRefusalReason(cart)).toBe(expectedReason);
});
