import { formatInteger } from '@mapire/domain/formats';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mapire/domain/time';
import { NO_VALUE } from '../../utils/formatCount.js';

const formatTenths = (value) => String(Math.round(value * 10) / 10).replace('.', ',');

/** "42 min", "3,5 h" or "2,1 d"; a dash for the null average of no reports. */
export function formatAverageDuration(durationMs) {
  if (durationMs === null) return NO_VALUE;
  if (durationMs >= 2 * DAY_MS) return `${formatTenths(durationMs / DAY_MS)} d`;
  const minutes = Math.round(durationMs / MINUTE_MS);
  return minutes < 60 ? `${minutes} min` : `${formatTenths(durationMs / HOUR_MS)} h`;
}

/** "83%"; a dash when `totalCount` is 0. */
export function formatShare(count, totalCount) {
  return totalCount === 0 ? NO_VALUE : `${Math.round((100 * count) / totalCount)}%`;
}

/** The values of a plural text: `count` selects the form, and `total` is the number that it shows. */
export function buildCountValues(count) {
  return { count, total: formatInteger(count) };
}
