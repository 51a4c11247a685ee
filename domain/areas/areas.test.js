import {
  CARACAS_MUNICIPALITY_IDS,
  formatParish,
  getParish,
  listMunicipalities,
  listParishes,
  METRO_STATION_NAMES,
  NEIGHBOURHOODS_BY_PARISH_ID,
  searchMetroStations,
  searchParishes,
  STATES,
} from './index.js';
import { CITIES_BY_MUNICIPALITY_ID, TOWNS_BY_PARISH_ID } from './townData.js';

const municipalities = STATES.flatMap(({ id }) => listMunicipalities(id));
const parishes = municipalities.flatMap(listParishes);

test('lists the 335 municipalities and Dependencias Federales', () => {
  expect(municipalities).toHaveLength(336);
});

test('every parish ID resolves to that parish', () => {
  expect(parishes.map(({ id }) => getParish(id))).toEqual(parishes);
});

test('Caracas has 32 parishes', () => {
  expect(
    parishes.filter(({ municipalityId }) => CARACAS_MUNICIPALITY_IDS.includes(municipalityId)),
  ).toHaveLength(32);
});

test('every neighbourhood and town belongs to a known parish', () => {
  const parishIds = Object.keys({ ...NEIGHBOURHOODS_BY_PARISH_ID, ...TOWNS_BY_PARISH_ID });
  expect(parishIds.filter((id) => !getParish(id))).toEqual([]);
});

test('every city belongs to a known municipality', () => {
  expect(municipalities.map(({ id }) => id)).toEqual(
    expect.arrayContaining(Object.keys(CITIES_BY_MUNICIPALITY_ID)),
  );
});

test.each([
  ['VE-M_sucre_petare', 'Petare, Sucre, Miranda'],
  ['VE-M_el-hatillo_el-hatillo', 'El Hatillo, Miranda'],
])('formats %s as %p', (parishId, expectedText) => {
  expect(formatParish(parishId)).toBe(expectedText);
});

test.each([
  ['ANTIMANO', 'VE-A_libertador_antimano'],
  ['caucaguita', 'VE-M_sucre_caucaguita'],
  ['palos grandes', 'VE-M_chacao_chacao'],
  ['sucre, libertador caracas', 'VE-A_libertador_sucre'],
  ['catedral barquisimeto', 'VE-K_iribarren_catedral'],
  ['parroquia petare', 'VE-M_sucre_petare'],
  ['sector catia', 'VE-A_libertador_sucre'],
  ['Sta. Rosalía', 'VE-A_libertador_santa-rosalia'],
  ['San Fernando de Apure', 'VE-C_san-fernando_san-fernando'],
  ['paraguaipoa', 'VE-V_paez_guajira'],
])('the parish search for %p finds %s first', (query, expectedId) => {
  expect(searchParishes(query)[0].id).toBe(expectedId);
});

test('the parish search puts the preferred state first', () => {
  expect(searchParishes('catedral', 'VE-K')[0].id).toBe('VE-K_iribarren_catedral');
});

test('the Metro has 48 stations', () => {
  expect(METRO_STATION_NAMES).toHaveLength(48);
});

test('a transfer station lists each of its lines', () => {
  expect(searchMetroStations('plaza ven')).toEqual([
    { name: 'Plaza Venezuela', lines: ['1', '3'] },
  ]);
});

test('finds a place by an abbreviated word', () => {
  expect(searchMetroStations('Pza. Venezuela')).toMatchObject([{ name: 'Plaza Venezuela' }]);
});
