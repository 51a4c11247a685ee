import { searchIndigenousPeoples } from './indigenousPeoples.js';
import { profileSchema } from './profileSchema.js';

const PROFILE = {
  fullName: 'Luis Paredes',
  nationalId: '17654321',
  state: 'VE-A',
  isIndigenous: false,
};

test.each([
  ['  maría   de los ángeles  núñez ', 'María de los Ángeles Núñez'],
  ["JOSÉ D'ALESSANDRO", "José D'Alessandro"],
  ['Ana McGregor', 'Ana McGregor'],
])('stores the name %p as %p', (fullName, expectedName) => {
  expect(profileSchema.parse({ ...PROFILE, fullName }).fullName).toBe(expectedName);
});

test.each([
  [{ fullName: 'Luis' }, 'full_name_incomplete'],
  [{ fullName: 'Luis <b>' }, 'name_characters_invalid'],
  [{ state: 'VE-Q' }, 'state_required'],
  [{ isIndigenous: true, community: 'Nabasanuka' }, 'indigenous_people_required'],
  [{ isIndigenous: true, indigenousPeople: 'Warao', community: ' ' }, 'community_required'],
])('rejects %j with %s', (overrides, expectedMessage) => {
  expect(profileSchema.safeParse({ ...PROFILE, ...overrides }).error.issues[0].message).toBe(
    expectedMessage,
  );
});

test('drops the indigenous fields when isIndigenous is false', () => {
  expect(
    profileSchema.parse({ ...PROFILE, indigenousPeople: 'Warao', community: 'Nabasanuka' }),
  ).toMatchObject({ indigenousPeople: null, community: null });
});

test.each([
  ['guajiro', 'Wayuu'],
  ['PEMON', 'Pemón'],
  ['yekuana', "Ye'kuana"],
  ['xyz', 'Otro'],
])('the people search for %p finds %s', (query, expectedName) => {
  expect(searchIndigenousPeoples(query)[0].name).toBe(expectedName);
});
