import { HOUR_MS } from '../time/index.js';
import { getReportAgeLevel } from './queue.js';

test.each([
  [{ isUrgent: false }, 23.9, null],
  [{ isUrgent: false }, 24, 'delayed'],
  [{ isUrgent: false }, 72, 'overdue'],
  [{ isUrgent: true }, 0.9, null],
  [{ isUrgent: true }, 1, 'delayed'],
  [{ isUrgent: true }, 4, 'overdue'],
  [{ isOpen: false }, 500, null],
])('the age level of %j after %d hours is %s', (fields, ageHours, expectedLevel) => {
  const report = { isOpen: true, createdAt: 0, ...fields };
  expect(getReportAgeLevel(report, ageHours * HOUR_MS)).toBe(expectedLevel);
});
