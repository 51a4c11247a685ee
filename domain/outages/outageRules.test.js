import { getOutageId } from './outageRules.js';

const REPORT = {
  category: 'services',
  subcategory: 'water',
  problemType: 'no_water',
  parishId: 'VE-M_sucre_petare',
};

test('an outage is identified by its parish and problem type', () => {
  expect(getOutageId(REPORT)).toBe('VE-M_sucre_petare_no_water');
});

test.each([
  ['an urgent problem', { subcategory: 'gas', problemType: 'gas_leak' }],
  ['another category', { category: 'social', subcategory: 'school', problemType: null }],
  ['a form without a problem type', { problemType: null }],
  ['a form without a parish', { parishId: null }],
])('%s is in no outage', (_description, overrides) => {
  expect(getOutageId({ ...REPORT, ...overrides })).toBeNull();
});
