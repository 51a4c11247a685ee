import { detectOperator } from './operators.js';

test.each([
  ['0412', 'digitel'],
  ['+58 424 555', 'movistar'],
  ['(0426) 555-01-23', 'movilnet'],
  ['4225550123', 'digitel'],
  ['041', null],
  ['0212-5550123', null],
])('the operator of %p is %p', (text, expectedOperatorId) => {
  expect(detectOperator(text)).toBe(expectedOperatorId);
});
