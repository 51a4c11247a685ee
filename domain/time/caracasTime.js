import { HOUR_MS } from './durations.js';

export const CARACAS_TIME_ZONE = 'America/Caracas';

// Venezuela has no daylight saving time, so a fixed offset replaces the phone's time zone data.
const CARACAS_UTC_OFFSET_MS = -4 * HOUR_MS;

function shiftToCaracas(instant) {
  return new Date(new Date(instant).getTime() + CARACAS_UTC_OFFSET_MS);
}

/** Returns the Caracas calendar fields of `instant`: a Date, epoch milliseconds or ISO text. */
export function getCaracasFields(instant) {
  const date = shiftToCaracas(instant);
  return {
    year: date.getUTCFullYear(),
    monthIndex: date.getUTCMonth(),
    day: date.getUTCDate(),
    weekdayIndex: date.getUTCDay(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
  };
}

/** Returns the Caracas date of `instant` as YYYY-MM-DD. */
export function getCaracasDate(instant) {
  return shiftToCaracas(instant).toISOString().slice(0, 10);
}

/** Returns 00:00 Caracas time of `isoDate` (YYYY-MM-DD) in epoch milliseconds. */
export function getCaracasDayStart(isoDate) {
  return Date.parse(`${isoDate}T00:00:00Z`) - CARACAS_UTC_OFFSET_MS;
}
