import { diffCoverage, isZoneCovered, listCoverageZones, searchCoverageZones } from './coverage.js';

const PETARE_ONLY = { parishIds: ['VE-M_sucre_petare'] };

test('covers the 32 parishes of Caracas until a list is saved', () => {
  expect(listCoverageZones(null)).toHaveLength(32);
});

test('does not cover a parish outside Caracas', () => {
  expect(isZoneCovered(null, 'VE-M_plaza_guarenas')).toBe(false);
});

test('covers only the parishes of a saved list', () => {
  expect(listCoverageZones(PETARE_ONLY)).toMatchObject([{ name: 'Petare' }]);
});

test('lists the parishes that an edit adds and removes', () => {
  expect(diffCoverage(PETARE_ONLY, ['VE-M_chacao_chacao'])).toEqual({
    addedParishIds: ['VE-M_chacao_chacao'],
    removedParishIds: ['VE-M_sucre_petare'],
  });
});

test('finds a zone by a neighbourhood name', () => {
  expect(searchCoverageZones(null, 'palos grandes')).toMatchObject([{ id: 'VE-M_chacao_chacao' }]);
});

test('does not find a neighbourhood whose parish is not covered', () => {
  expect(searchCoverageZones(PETARE_ONLY, 'palos grandes')).toEqual([]);
});
