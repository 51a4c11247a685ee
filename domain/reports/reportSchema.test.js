import { REPORT_CATEGORIES } from './categories.js';
import { DESCRIPTION_MIN_LENGTH, reportSchema } from './reportSchema.js';

const REPORT = {
  category: 'services',
  subcategory: 'water',
  problemType: 'no_water',
  mode: 'own',
  description: 'a'.repeat(20),
  parishId: 'VE-M_sucre_petare',
  address: 'Calle El Carmen',
};
const COLLECTIVE = { mode: 'collective', communityName: 'Nabasanuka' };
const METRO = { category: 'metro', subcategory: 'delay' };

const parseReport = (overrides) => reportSchema.safeParse({ ...REPORT, ...overrides });

test.each([
  ['a description of 19 characters', { description: 'a'.repeat(19) }, 'description_too_short'],
  [
    'a description padded with blanks',
    { description: `sin agua${' \u200b'.repeat(20)}` },
    'description_too_short',
  ],
  ['a description of 1,001 characters', { description: 'a'.repeat(1001) }, 'description_too_long'],
  ['a subcategory of another category', { subcategory: 'flood' }, 'subcategory_required'],
  ['a problem type of another service', { problemType: 'blackout' }, 'problem_type_required'],
  ['an unknown parish', { parishId: 'VE-M_sucre_bogota' }, 'parish_required'],
  ['neither GPS nor an address', { address: ' ' }, 'location_required'],
  ['a latitude without a longitude', { lat: 10.5 }, 'field_required'],
  ['the Metro category without a station', METRO, 'metro_station_required'],
  [
    'a third party without a name',
    { mode: 'third_party', affectedName: '' },
    'affected_name_required',
  ],
  ['an affectedCount of 1', { ...COLLECTIVE, affectedCount: 1 }, 'affected_count_too_small'],
  ['a fractional affectedCount', { ...COLLECTIVE, affectedCount: '2,5' }, 'affected_count_invalid'],
])('rejects a report with %s', (_description, overrides, expectedMessage) => {
  expect(parseReport(overrides).error.issues[0].message).toBe(expectedMessage);
});

test.each([
  ['a description of 1,000 characters', { description: 'a'.repeat(1000) }],
  ['GPS and no address', { address: '', lat: 10.5, lng: -66.9 }],
  [
    'a third party without a cédula',
    { mode: 'third_party', affectedName: 'Eusebio', affectedId: '' },
  ],
  ['an affectedCount of 2', { ...COLLECTIVE, affectedCount: 2 }],
])('accepts a report with %s', (_description, overrides) => {
  expect(parseReport(overrides).error).toBeUndefined();
});

test('reads a typed affectedCount with a thousands separator', () => {
  expect(parseReport({ ...COLLECTIVE, affectedCount: ' 1.500 ' }).data.affectedCount).toBe(1500);
});

test('clears the fields that do not apply to the category or the mode', () => {
  const { data } = parseReport({
    ...METRO,
    metroStation: 'Chacao',
    lat: 10.5,
    affectedName: 'Eusebio',
  });
  expect(data).toMatchObject({
    problemType: null,
    parishId: null,
    address: null,
    lat: null,
    affectedName: null,
  });
});

test('every opening sentence reaches the minimum description length', () => {
  const problems = REPORT_CATEGORIES.flatMap(({ subcategories }) => subcategories).flatMap(
    (subcategory) => (subcategory.problemTypes.length > 0 ? subcategory.problemTypes : subcategory),
  );
  expect(
    problems.filter(({ openingSentence }) => openingSentence.length < DESCRIPTION_MIN_LENGTH),
  ).toEqual([]);
});
