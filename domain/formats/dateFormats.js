import { DAY_MS, getCaracasDate, getCaracasFields, HOUR_MS, MINUTE_MS } from '../time/index.js';
import { padTwoDigits } from './numberFormats.js';

// Intl output depends on each phone's locale data, so the names are listed here.
const MONTH_NAMES = [
  'enero',
  'febrero',
  'marzo',
  'abril',
  'mayo',
  'junio',
  'julio',
  'agosto',
  'septiembre',
  'octubre',
  'noviembre',
  'diciembre',
];

const WEEKDAY_NAMES = ['domingo', 'lunes', 'martes', 'miércoles', 'jueves', 'viernes', 'sábado'];

/** "9:05 a. m." */
export function formatTime(instant) {
  const { hour, minute } = getCaracasFields(instant);
  return `${hour % 12 || 12}:${padTwoDigits(minute)} ${hour < 12 ? 'a. m.' : 'p. m.'}`;
}

/** "14:05" */
export function format24HourTime(instant) {
  const { hour, minute } = getCaracasFields(instant);
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

/** "08/01/2027" */
export function formatNumericDate(instant) {
  const { year, monthIndex, day } = getCaracasFields(instant);
  return `${padTwoDigits(day)}/${padTwoDigits(monthIndex + 1)}/${year}`;
}

/** "8 de enero", with the year when it differs from the year of `now`. */
export function formatLongDate(instant, now) {
  const { year, monthIndex, day } = getCaracasFields(instant);
  const yearSuffix = year === getCaracasFields(now).year ? '' : ` de ${year}`;
  return `${day} de ${MONTH_NAMES[monthIndex]}${yearSuffix}`;
}

/** "viernes 8 de enero" */
export function formatWeekdayDate(instant, now) {
  return `${WEEKDAY_NAMES[getCaracasFields(instant).weekdayIndex]} ${formatLongDate(instant, now)}`;
}

/** "8 ene", with the year when `instant` is more than 300 days away from `now`. */
export function formatShortDate(instant, now) {
  const { year, monthIndex, day } = getCaracasFields(instant);
  const yearSuffix = Math.abs(now - instant) > 300 * DAY_MS ? ` ${year}` : '';
  return `${day} ${MONTH_NAMES[monthIndex].slice(0, 3)}${yearSuffix}`;
}

/** "Hoy", "Ayer" or "8 ene". */
export function formatRelativeDay(instant, now) {
  const date = getCaracasDate(instant);
  if (date === getCaracasDate(now)) return 'Hoy';
  if (date === getCaracasDate(now - DAY_MS)) return 'Ayer';
  return formatShortDate(instant, now);
}

/** "Hoy, 7:38 a. m." */
export function formatDateTime(instant, now) {
  return `${formatRelativeDay(instant, now)}, ${formatTime(instant)}`;
}

/** "4 min", "2 h" or "3 d". */
export function formatElapsedTime(elapsedMs) {
  if (elapsedMs >= DAY_MS) return `${Math.floor(elapsedMs / DAY_MS)} d`;
  if (elapsedMs >= HOUR_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h`;
  return `${Math.max(0, Math.floor(elapsedMs / MINUTE_MS))} min`;
}

/** "ahora", "hace 2 h", "ayer" or "28 dic". */
export function formatTimeAgo(instant, now) {
  const elapsedMs = now - instant;
  if (elapsedMs < MINUTE_MS) return 'ahora';
  if (elapsedMs < DAY_MS) return `hace ${formatElapsedTime(elapsedMs)}`;
  return formatRelativeDay(instant, now).toLowerCase();
}
