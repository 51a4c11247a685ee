import { generateOrderNumber, parseOrderNumber } from './orderNumber.js';

test.each(['7K4M-92', ' 7k4m 92 ', '#7K4M92', 'Pedido 7K4M–92'])('parses %j', (text) => {
  expect(parseOrderNumber(text)).toBe('7K4M-92');
});

test.each(['', '7K4M-9', '7K4M-921', 'L58-000123'])('rejects %j', (text) => {
  expect(parseOrderNumber(text)).toBeNull();
});

test('generates a number in the stored form', () => {
  expect(generateOrderNumber((max) => max - 1)).toBe('ZZZZ-ZZ');
});
