import { formatWeekdayDate } from '@mapire/domain/formats';
import { getCaracasDayStart } from '@mapire/domain/time';

/** Formats "2027-01-08" as "viernes 8 de enero". */
export function formatValueDate(isoDate, now) {
  return formatWeekdayDate(getCaracasDayStart(isoDate), now);
}
