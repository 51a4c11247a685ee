import { formatNationalId, nationalIdSchema, parseNationalId } from './nationalId.js';

test.each([
  ['V-12.345.678', 'V12345678'],
  ['e 81234567', 'E81234567'],
  ['12345678', 'V12345678'],
  ['C.I. V-987.654', 'V987654'],
  ['V-05123456', 'V5123456'],
  ['Cédula: 12 345 678', 'V12345678'],
])('parses %p as %s', (text, expectedId) => {
  expect(parseNationalId(text)).toBe(expectedId);
});

test.each(['J-123456789', 'V-12', 'V-1234567890', 'V-00000000', 'VE12345678', ''])(
  'rejects %p',
  (text) => {
    expect(parseNationalId(text)).toBeNull();
  },
);

test('names a company number as the cause', () => {
  expect(nationalIdSchema.safeParse('j-12345678-9').error.issues[0].message).toBe(
    'national_id_company',
  );
});

test('formats a cédula with separators', () => {
  expect(formatNationalId('E81234567')).toBe('E-81.234.567');
});
