import { formatAggregate, formatCount } from './formatCount.js';

test.each([
  [999, '999'],
  [1000, '1.000+'],
])('formats the count %d as "%s"', (count, expectedText) => {
  expect(formatCount(count)).toBe(expectedText);
});

test('does not mark a large sum of few documents as incomplete', () => {
  expect(formatAggregate(25_000, 12)).toBe('25.000');
});
