import { findReportNumber } from './questions.js';

test.each([
  '¿Cómo va mi reporte L58-000123?',
  'l58 123',
  'el 58-000123 porfa',
  'mi reporte número 123',
  'caso #123',
  'reporte 000123',
  'es el 000123',
  'como va el 123?',
])('finds the report number in "%s"', (question) => {
  expect(findReportNumber(question)).toBe('L58-000123');
});

test.each(['ya reporte 3 veces', 'qué es L58', 'llamo al 911', 'mi teléfono es +58 4145550123'])(
  'finds no report number in "%s"',
  (question) => {
    expect(findReportNumber(question)).toBeNull();
  },
);
