import { redactPersonalData } from './redactPersonalData.js';

const NAMES = ["María de los Ángeles D'Alessandro"];

test.each([
  'V-12.345.678',
  'v 12345678',
  '12 345 678',
  '0414-555 01 23',
  '(0212) 555.01.23',
  '+58 414 5550123',
  'maria.d@correo.com.ve',
  'María',
  'ANGELES',
  "d'alessandro",
])('replaces "%s"', (personalData) => {
  expect(redactPersonalData(`Datos: ${personalData}. Gracias.`, NAMES)).toBe(
    'Datos: [omitido]. Gracias.',
  );
});

test.each([
  'Somos 120 familias sin agua desde 2026.',
  'Es el mismo problema de los reportes L58-000123 y L58-000456.',
  'Sin agua desde el 05/01/2027, igual que el 3-12-26.',
  'La calle Mariana, casas 4 y 12.',
])('keeps "%s"', (text) => {
  expect(redactPersonalData(text, NAMES)).toBe(text);
});

test('replaces a short surname that its owner typed in lower case', () => {
  expect(redactPersonalData('Familia Gil', ['Luis gil'])).toBe('Familia [omitido]');
});

test('keeps the words that match an initial or a capitalised particle of a name', () => {
  const text = 'No llega a los edificios de arriba.';
  expect(redactPersonalData(text, ['José A. De Los Ríos'])).toBe(text);
});
