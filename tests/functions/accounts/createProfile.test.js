import { collectOutcomes, setUpServer } from '../../support/server.js';
import {
  buildProfile,
  createCitizen,
  createUserWithoutProfile,
  INDIGENOUS_PROFILE,
} from '../../support/users.js';

const server = setUpServer();

test('stores the parsed profile with the verified phone', async () => {
  const user = await createCitizen(server, {
    fullName: 'luis  paredes',
    nationalId: 'v-17.654.321',
  });
  expect(await server.getDocument(`users/${user.uid}`)).toMatchObject({
    fullName: 'Luis Paredes',
    nationalId: 'V17654321',
    phone: user.contact,
  });
});

test('adds the isIndigenous claim to the existing claims', async () => {
  const user = await createUserWithoutProfile(server);
  await server.auth.setCustomUserClaims(user.uid, { existingClaim: 1 });
  await server.call('createProfile', user, buildProfile(INDIGENOUS_PROFILE));
  expect((await server.auth.getUser(user.uid)).customClaims).toEqual({
    existingClaim: 1,
    isIndigenous: true,
  });
});

test('returns the first profile when called again', async () => {
  const user = await createCitizen(server, { fullName: 'Luis Paredes' });
  const { profile } = await server.call(
    'createProfile',
    user,
    buildProfile({ fullName: 'Otro Nombre' }),
  );
  expect(profile.fullName).toBe('Luis Paredes');
});

test('gives a cédula to one of two accounts that claim it at once', async () => {
  const users = [await createUserWithoutProfile(server), await createUserWithoutProfile(server)];
  const profile = buildProfile();
  expect(
    await collectOutcomes(users.map((user) => server.call('createProfile', user, profile))),
  ).toEqual(['national_id_in_use', 'success']);
});

test('treats V and E with the same digits as different people', async () => {
  await createCitizen(server, { nationalId: 'V81234567' });
  await createCitizen(server, { nationalId: 'E81234567' });
  expect(await server.listDocuments('users')).toHaveLength(2);
});

test('rejects a signed-out caller with an error that the client retries', async () => {
  await expect(server.call('createProfile', null, buildProfile())).rejects.toMatchObject({
    code: 'unauthenticated',
    details: undefined,
  });
});
