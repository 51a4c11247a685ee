import { findCourtesy } from './findCourtesy.js';

test.each([
  ['Holaaa, buenas tardes', 'greeting'],
  ['épale mi pana, ¿cómo estás?', 'greeting'],
  ['ok, muchas grasias 🙏', 'thanks'],
  ['gracias, buenas noches', 'thanks'],
  ['hola, no tengo agua', null],
  ['ayuda', null],
  ['🙂', null],
])('the courtesy of %p is %p', (text, expectedCourtesy) => {
  expect(findCourtesy(text)).toBe(expectedCourtesy);
});
