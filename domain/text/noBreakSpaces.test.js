import { insertNoBreakSpaces } from './noBreakSpaces.js';

// "~" stands for a no-break space.
test.each([
  'Te devolvemos Bs.~85.569,34 a tu Visa ••••~4242',
  'Ref.~$90,00 a Bs.~950,7704',
  'Hoy, 7:38~a.~m.',
  'hace~4~min · 30~KB',
  '8 de enero, en 3 días o 2 más',
])('joins only numbers and their units in %p', (expectedText) => {
  const text = insertNoBreakSpaces(expectedText.replaceAll('~', ' '));
  expect(text.replaceAll('\u00a0', '~')).toBe(expectedText);
});
