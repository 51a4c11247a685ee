/** Creates a signed-up account. Returns the `{ uid, claims, contact }` that `server.call` takes. */
export async function createUser(server, { contact, profile, roles = [] }) {
  const uid = await server.findOrCreateAccount(contact);
  await server.auth.createUser({ uid });
  await server.db.doc(`accounts/${uid}`).update({ roles });

  const claims = {
    auth_time: Math.floor(Date.now() / 1000),
    isIndigenous: profile?.isIndigenous ?? false,
  };
  const user = { uid, claims, contact };
  if (profile) await server.call('createProfile', user, profile);
  return user;
}
