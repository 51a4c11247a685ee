import { isDuplicateReport } from './duplicates.js';

const WATER = {
  mode: 'own',
  category: 'services',
  subcategory: 'water',
  problemType: 'no_water',
  parishId: 'VE-M_sucre_petare',
};
const METRO = {
  mode: 'own',
  category: 'metro',
  subcategory: 'delay',
  problemType: null,
  parishId: null,
  metroStation: 'Chacao',
};

test('the same problem in the same parish is a duplicate', () => {
  expect(isDuplicateReport(WATER, { ...WATER, address: 'Otra calle' })).toBe(true);
});

test('a Metro report matches by station, whatever parish the form remembers', () => {
  expect(isDuplicateReport(METRO, { ...METRO, parishId: WATER.parishId })).toBe(true);
});

test.each([
  ['another problem type', WATER, { ...WATER, problemType: 'sewage' }],
  ['another parish', WATER, { ...WATER, parishId: 'VE-M_chacao_chacao' }],
  ['another station', METRO, { ...METRO, metroStation: 'Petare' }],
  ['a third-party form', WATER, { ...WATER, mode: 'third_party' }],
  [
    'a second collective report',
    { ...WATER, mode: 'collective' },
    { ...WATER, mode: 'collective' },
  ],
  ['an own report after a third-party one', { ...WATER, mode: 'third_party' }, WATER],
])('%s is not a duplicate', (_description, report, values) => {
  expect(isDuplicateReport(report, values)).toBe(false);
});
