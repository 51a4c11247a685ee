import { isProgrammingError } from './isProgrammingError.js';
import { RefusalError } from './RefusalError.js';

test('a TypeError is a programming error', () => {
  expect(isProgrammingError(new TypeError('payload.map is not a function'))).toBe(true);
});

test.each([
  ['a failed fetch in React Native', new TypeError('Network request failed')],
  ['a failed fetch in Chromium', new TypeError('Failed to fetch')],
  ['a timeout', new Error('no result within 20000 ms')],
  ['a refusal', new RefusalError('rate_limited')],
])('%s is not a programming error', (_description, error) => {
  expect(isProgrammingError(error)).toBe(false);
});
