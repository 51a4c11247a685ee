import { openChat } from '../../../dev/seed/chatMessages.js';
import { createUser } from '../../../dev/seed/createUser.js';
import { getBlockRef } from '../../support/chat.js';
import { setUpServer } from '../../support/server.js';
import { buildProfile, createCitizen, createStaff } from '../../support/users.js';

const server = setUpServer();

let user;
let peer;
beforeEach(async () => {
  const profile = buildProfile({ fullName: 'Luis Paredes' });
  [user, peer] = await Promise.all([
    createCitizen(server),
    createUser(server, { contact: '+584245550177', profile }),
  ]);
});

const findUser = (phoneOrEmail, overrides) =>
  server.call('findUser', user, { phoneOrEmail }, overrides);
const hidePeer = () => server.db.doc(`userSettings/${peer.uid}`).set({ isDiscoverable: false });

describe('findUser', () => {
  test.each(['0424-555.01.77', '+58 (424) 555 0177'])(
    'returns only the ID and the name for %s',
    async (typedNumber) => {
      expect(await findUser(typedNumber)).toEqual({ id: peer.uid, fullName: 'Luis Paredes' });
    },
  );

  test('finds an e-mail address in any letter case', async () => {
    const { uid } = await createUser(server, {
      contact: 'ana@mapire.test',
      profile: buildProfile(),
    });
    expect(await findUser(' Ana@Mapire.test ')).toMatchObject({ id: uid });
  });

  test('refuses an unknown number', async () => {
    await expect(findUser('04120001122')).toBeRefusedWith('user_not_discoverable');
  });

  test('refuses an account without a profile', async () => {
    const operator = await createStaff(server, 'operator');
    await expect(findUser(operator.contact)).toBeRefusedWith('user_not_discoverable');
  });

  test.each([
    ['has opted out', hidePeer],
    ['has blocked the caller', () => getBlockRef(server, peer, user).set({})],
    ['is suspended', () => server.db.doc(`accounts/${peer.uid}`).update({ isSuspended: true })],
  ])('answers as for an unknown number when the user %s', async (_description, arrange) => {
    await arrange();
    await expect(findUser(peer.contact)).toBeRefusedWith('user_not_discoverable');
  });

  test("refuses the caller's own contact", async () => {
    await expect(findUser(user.contact)).toBeRefusedWith('contact_is_own');
  });

  test('refuses the 21st search in an hour', async () => {
    const now = Date.now();
    for (let count = 0; count < 20; count += 1) await findUser(peer.contact, { now });
    await expect(findUser(peer.contact, { now })).toBeRefusedWith('rate_limited');
  });
});

describe('openConversation', () => {
  test('gives two users who open it at once the same conversation', async () => {
    const ids = await Promise.all([openChat(server, user, peer), openChat(server, peer, user)]);
    expect(ids[0]).toBe(ids[1]);
    expect(await server.listDocuments('conversations')).toHaveLength(1);
  });

  test("keeps a conversation without messages out of the peer's list", async () => {
    const conversation = await server.call('openConversation', user, { userId: peer.uid });
    expect(conversation.listedMemberIds).toEqual([user.uid]);
  });

  test('refuses a new conversation with a user who has opted out', async () => {
    await hidePeer();
    await expect(openChat(server, user, peer)).toBeRefusedWith('user_not_discoverable');
  });

  test('returns an existing conversation after the peer has opted out', async () => {
    const conversationId = await openChat(server, user, peer);
    await hidePeer();
    expect(await openChat(server, user, peer)).toBe(conversationId);
  });
});
