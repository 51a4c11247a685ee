import {
  format24HourTime,
  formatDateTime,
  formatLongDate,
  formatNumericDate,
  formatTimeAgo,
} from './dateFormats.js';

// 21:30 on 8 January in Caracas, when the UTC date is already the 9th.
const NOW = Date.parse('2027-01-09T01:30:00Z');

test.each([
  ['2027-01-08T11:38:00Z', 'Hoy, 7:38 a. m.'],
  ['2027-01-08T16:00:00Z', 'Hoy, 12:00 p. m.'],
  ['2027-01-08T04:05:00Z', 'Hoy, 12:05 a. m.'],
  ['2027-01-08T03:59:00Z', 'Ayer, 11:59 p. m.'],
  ['2025-12-28T13:00:00Z', '28 dic 2025, 9:00 a. m.'],
])('formats %s in Caracas time as %p', (isoTime, expectedText) => {
  expect(formatDateTime(Date.parse(isoTime), NOW)).toBe(expectedText);
});

test.each([
  ['2027-01-09T01:35:00Z', 'ahora'],
  ['2027-01-09T01:26:00Z', 'hace 4 min'],
  ['2027-01-08T23:00:00Z', 'hace 2 h'],
  ['2026-12-28T13:00:00Z', '28 dic'],
])('formats the age of %s as %p', (isoTime, expectedText) => {
  expect(formatTimeAgo(Date.parse(isoTime), NOW)).toBe(expectedText);
});

test('a long date of another year names the year', () => {
  expect(formatLongDate(Date.parse('2026-12-28T13:00:00Z'), NOW)).toBe('28 de diciembre de 2026');
});

test('formats the Caracas date in digits, day first', () => {
  expect(formatNumericDate(NOW)).toBe('08/01/2027');
});

test('formats the Caracas time on a 24-hour clock', () => {
  expect(format24HourTime(NOW)).toBe('21:30');
});
