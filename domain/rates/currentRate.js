import { DAY_MS, getCaracasDate } from '../time/index.js';

// A rate is `{ date, usdToVes, fetchedAt }`. `date` is its value date (YYYY-MM-DD) and its ID.

/** The BCV publishes the next business day's rate, which a long weekend puts this far ahead. */
export const MAX_RATE_LEAD_DAYS = 5;

/** Returns the value dates that a new rate can have, from today on. */
export function listPublishableDates(now) {
  return Array.from({ length: MAX_RATE_LEAD_DAYS + 1 }, (_, dayCount) =>
    getCaracasDate(Number(now) + dayCount * DAY_MS),
  );
}

/** Returns the rate in force at `now`, or null. `rates` is sorted by `date`, newest first. */
export function selectCurrentRate(rates, now) {
  const today = getCaracasDate(now);
  return rates.find(({ date }) => date <= today) ?? null;
}

export function isRateStale({ date, fetchedAt }, now) {
  return date < getCaracasDate(now) || now - fetchedAt > DAY_MS;
}
