import { parseReportNumber } from './reportNumber.js';

test.each(['L58-000123', ' l58 123 ', 'L58000123', '58-000123', '#123', '000123'])(
  'parses %p',
  (text) => {
    expect(parseReportNumber(text)).toBe('L58-000123');
  },
);

test('keeps a serial that starts with 58', () => {
  expect(parseReportNumber('58123')).toBe('L58-058123');
});

test.each(['', 'L58-', 'agua', 'L59-000123'])('rejects %p', (text) => {
  expect(parseReportNumber(text)).toBeNull();
});
