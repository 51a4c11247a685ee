import { MINUTE_MS } from '@mapire/domain/time';
import { formatAverageDuration } from './statisticFormats.js';

test.each([
  [42, '42 min'],
  [59.7, '1 h'],
  [210, '3,5 h'],
  [3024, '2,1 d'],
])('formats an average of %d minutes as "%s"', (minutes, expectedText) => {
  expect(formatAverageDuration(minutes * MINUTE_MS)).toBe(expectedText);
});
