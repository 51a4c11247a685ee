import { RefusalError } from '../errors/index.js';
import { formatUsd } from '../money/index.js';
import { DAY_MS, getCaracasDayStart, getCaracasFields } from '../time/index.js';

export const MAX_INSTALMENT_COUNT = 6;
export const UNPAID_INSTALMENT_STATUSES = ['due', 'overdue'];

const MIN_DOWN_PAYMENT_PCT = 30;
const GRACE_PERIOD_MS = 5 * DAY_MS;
const REMINDER_LEAD_TIME_MS = 3 * DAY_MS;

export function calculateMinDownPayment(totalUsdCents) {
  return Math.ceil((totalUsdCents * MIN_DOWN_PAYMENT_PCT) / 100);
}

/** Returns why the down payment is not allowed, or null. It must leave a cent per instalment. */
export function getDownPaymentRefusalReason({
  totalUsdCents,
  downPaymentUsdCents,
  instalmentCount,
}) {
  if (downPaymentUsdCents < calculateMinDownPayment(totalUsdCents)) return 'down_payment_too_low';
  return downPaymentUsdCents > totalUsdCents - instalmentCount ? 'down_payment_too_high' : null;
}

export function requireAllowedDownPayment(terms) {
  const refusalReason = getDownPaymentRefusalReason(terms);
  if (!refusalReason) return;
  const { totalUsdCents, downPaymentUsdCents, instalmentCount } = terms;
  const minUsdCents = calculateMinDownPayment(totalUsdCents);
  throw new RefusalError(
    refusalReason,
    `downPaymentUsdCents ${downPaymentUsdCents} is not within ${minUsdCents}..${totalUsdCents - instalmentCount}`,
    { minDownPayment: formatUsd(minUsdCents) },
  );
}

/** Returns YYYY-MM-DD, on the last day of the month when that month is shorter. */
function addMonths({ year, monthIndex, day }, monthCount) {
  const lastDay = new Date(Date.UTC(year, monthIndex + monthCount + 1, 0)).getUTCDate();
  const date = new Date(Date.UTC(year, monthIndex + monthCount, Math.min(day, lastDay)));
  return date.toISOString().slice(0, 10);
}

/** Returns `{ index, dueDate, amountUsdCents }` for each month after the Caracas date of `paidAt`. */
export function buildInstalmentSchedule({ paidAt, ...terms }) {
  const { totalUsdCents, downPaymentUsdCents, instalmentCount } = terms;
  requireAllowedDownPayment(terms);

  const financedUsdCents = totalUsdCents - downPaymentUsdCents;
  const equalUsdCents = Math.floor(financedUsdCents / instalmentCount);
  const lastUsdCents = financedUsdCents - equalUsdCents * (instalmentCount - 1);
  return Array.from({ length: instalmentCount }, (_, offset) => {
    const index = offset + 1;
    return {
      index,
      dueDate: addMonths(getCaracasFields(paidAt), index),
      amountUsdCents: index === instalmentCount ? lastUsdCents : equalUsdCents,
    };
  });
}

export function isInstalmentUnpaid({ status }) {
  return UNPAID_INSTALMENT_STATUSES.includes(status);
}

export function countPaidInstalments({ payments }) {
  return payments.filter(({ instalmentIndex }) => instalmentIndex !== null).length;
}

export function getInstalmentReminderTime({ dueDate }) {
  return getCaracasDayStart(dueDate) - REMINDER_LEAD_TIME_MS;
}

export function getInstalmentOverdueTime({ dueDate }) {
  return getCaracasDayStart(dueDate) + GRACE_PERIOD_MS;
}

/** Reads the date too, so the answer does not wait for the scheduled job that sets the status. */
export function isInstalmentOverdue(instalment, now) {
  if (instalment.status === 'due') return now >= getInstalmentOverdueTime(instalment);
  return instalment.status === 'overdue';
}

/** Returns why financing is not offered, or null. `nextInstalment` is the earliest unpaid one. */
export function getFinancingRefusalReason({ items, totalUsdCents, nextInstalment, now }) {
  if (!items.every(({ financingEligible }) => financingEligible)) return 'financing_not_eligible';
  if (nextInstalment && isInstalmentOverdue(nextInstalment, now)) return 'financing_overdue';
  return calculateMinDownPayment(totalUsdCents) < totalUsdCents ? null : 'financing_total_too_low';
}
