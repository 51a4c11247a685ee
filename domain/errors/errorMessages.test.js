import { translateRefusal } from './errorMessages.js';

const getRetryDelay = (_keys, { replace }) => replace.retryDelay;

test.each([
  [1, '1 min'],
  [60, '60 min'],
  [845, '15 h'],
])('a retryAfterMinutes of %i is shown as %s', (retryAfterMinutes, expectedText) => {
  const refusal = { reason: 'rate_limited', retryAfterMinutes };
  expect(translateRefusal(getRetryDelay, refusal)).toBe(expectedText);
});
