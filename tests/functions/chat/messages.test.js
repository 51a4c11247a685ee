import { buildDeletionFields } from '@mapire/domain/chat';
import { deleteChatData } from '@mapire/functions/src/chat/deleteChatData.js';
import { markChatRead, writeChatMessage } from '../../../dev/seed/chatMessages.js';
import { createChat, PHOTO_ATTACHMENT } from '../../support/chat.js';
import { isMediaFileStored } from '../../support/mediaFiles.js';
import { setUpServer } from '../../support/server.js';
import { createCitizen } from '../../support/users.js';

const server = setUpServer();

let chat;
let user;
let peer;
beforeEach(async () => {
  chat = await createChat(server);
  ({ user, peer } = chat);
});

const sendText = (sender, fields) => chat.sendMessage(sender, { body: 'Hola', ...fields });
const sendPhoto = (sender) => chat.sendMessage(sender, { attachment: PHOTO_ATTACHMENT });
const listPushes = ({ uid }) => server.providers.pushGateway.listMessages(uid);
const getUnreadCount = async ({ uid }) =>
  (await chat.getConversation()).unreadCountsByMemberId[uid];
const getMessageRef = ({ conversationId, messageId }) =>
  server.db.doc(`conversations/${conversationId}/messages/${messageId}`);
const reportMessage = (reporter, reference) =>
  server.call('reportAbuse', reporter, { ...reference, reason: 'scam' });

async function deleteMessage(sender, reference) {
  await getMessageRef(reference).update(buildDeletionFields(new Date()));
  await server.call('syncMessage', sender, reference);
}

test.each(['syncMessage', 'syncReadMarker', 'reportAbuse'])(
  '%s refuses a third user',
  async (functionName) => {
    const input = { ...(await sendText(user)), reason: 'scam' };
    await expect(server.call(functionName, await createCitizen(server), input)).toBeRefusedWith(
      'conversation_not_found',
    );
  },
);

describe('syncMessage', () => {
  test("puts a first message in the recipient's list as unread", async () => {
    await sendText(user);
    expect(await chat.getConversation()).toMatchObject({
      lastMessage: { senderId: user.uid, body: 'Hola' },
      listedMemberIds: [user.uid, peer.uid],
      unreadMemberIds: [peer.uid],
      unreadCountsByMemberId: { [user.uid]: 0, [peer.uid]: 1 },
    });
  });

  test("pushes the sender's name and not the text", async () => {
    await sendText(user);
    expect(listPushes(peer)).toMatchObject([
      {
        title: 'María Rodríguez',
        body: 'Te envió un mensaje.',
        deepLink: `/chat/${chat.conversationId}`,
      },
    ]);
  });

  test('counts and pushes a repeated call once', async () => {
    await server.call('syncMessage', user, await sendText(user));
    expect(await getUnreadCount(peer)).toBe(1);
    expect(listPushes(peer)).toHaveLength(1);
  });

  test('keeps the newest message last when an older one is synced later', async () => {
    const content = { body: 'Antes', sentAt: new Date(1000) };
    const olderReference = await writeChatMessage(server, user, chat.conversationId, content);
    await sendText(peer, { body: 'Después' });
    await server.call('syncMessage', user, olderReference);
    expect((await chat.getConversation()).lastMessage.body).toBe('Después');
  });

  test('counts both messages when the members send at once', async () => {
    await Promise.all([sendText(user), sendText(peer)]);
    expect([await getUnreadCount(user), await getUnreadCount(peer)]).toEqual([1, 1]);
  });

  test('erases the preview of a deleted message', async () => {
    await deleteMessage(user, await sendText(user));
    expect((await chat.getConversation()).lastMessage.body).toBeNull();
  });

  test("erases a deleted message's text from the replies that quote it", async () => {
    const original = await sendText(user);
    await sendText(peer, { replyTo: { id: original.messageId, senderId: user.uid, body: 'Hola' } });
    await deleteMessage(user, original);
    expect((await chat.listMessages()).map(({ replyTo }) => replyTo)).toEqual([null, null]);
  });

  test('removes the file of a deleted message', async () => {
    const photo = await sendPhoto(user);
    await deleteMessage(user, photo);
    expect(await isMediaFileStored(photo.mediaUrl)).toBe(false);
  });

  test('removes the file of a message that was cancelled after its upload', async () => {
    const photo = await sendPhoto(user);
    await getMessageRef(photo).delete();
    await server.call('syncMessage', user, photo);
    expect(await isMediaFileStored(photo.mediaUrl)).toBe(false);
  });

  test("does not let the recipient remove the sender's file", async () => {
    const photo = await sendPhoto(user);
    await getMessageRef(photo).delete();
    await server.call('syncMessage', peer, photo);
    expect(await isMediaFileStored(photo.mediaUrl)).toBe(true);
  });
});

describe('syncPendingMessages', () => {
  let photo;
  let pendingSyncPath;
  beforeEach(async () => {
    const content = { attachment: PHOTO_ATTACHMENT };
    photo = await writeChatMessage(server, user, chat.conversationId, content);
    pendingSyncPath = `users/${user.uid}/pendingMessageSyncs/${photo.messageId}`;
    await server.db
      .doc(pendingSyncPath)
      .set({ userId: user.uid, conversationId: chat.conversationId });
  });

  test('pushes the message', async () => {
    await server.runJob('syncPendingMessages');
    expect(listPushes(peer)).toHaveLength(1);
  });

  test("leaves nothing to push when the sender's own call arrives later", async () => {
    await server.runJob('syncPendingMessages');
    await server.call('syncMessage', user, photo);
    expect(listPushes(peer)).toHaveLength(1);
  });

  test('removes the pending sync that it has completed', async () => {
    await server.runJob('syncPendingMessages');
    expect(await server.getDocument(pendingSyncPath)).toBeNull();
  });

  test("removes a deleted message's file in the run after a failed one", async () => {
    await getMessageRef(photo).update(buildDeletionFields(new Date()));
    const mediaStore = { remove: () => Promise.reject(new Error('remove timed out')) };
    await server.runJob('syncPendingMessages', { providers: { mediaStore } });
    await server.runJob('syncPendingMessages');
    expect(await isMediaFileStored(photo.mediaUrl)).toBe(false);
  });
});

test('syncReadMarker leaves the messages after the marker unread', async () => {
  await sendText(user, { sentAt: new Date(1000) });
  await sendText(user, { sentAt: new Date(2000) });
  await markChatRead(server, peer, chat.conversationId, new Date(1000));
  expect(await getUnreadCount(peer)).toBe(1);
});

test("registerChatAttachment refuses another user's file", async () => {
  const { conversationId, mediaUrl } = await sendPhoto(peer);
  const input = { conversationId, messageId: 'new', url: mediaUrl };
  await expect(server.call('registerChatAttachment', user, input)).toBeRefusedWith(
    'media_url_invalid',
  );
});

describe('reportAbuse', () => {
  test('copies the chosen message once, however often it is called', async () => {
    const reference = await sendText(peer, { body: 'Dame tu código' });
    await sendText(peer);
    await reportMessage(user, reference);
    await reportMessage(user, reference);
    expect(await server.listDocuments('abuseReports')).toMatchObject([
      {
        userId: user.uid,
        reportedUserId: peer.uid,
        reason: 'scam',
        message: { body: 'Dame tu código' },
      },
    ]);
  });

  test("refuses the caller's own message", async () => {
    await expect(reportMessage(user, await sendText(user))).toBeRefusedWith('message_not_found');
  });

  test('keeps a reported file when its sender deletes the message', async () => {
    const photo = await sendPhoto(peer);
    await reportMessage(user, photo);
    await deleteMessage(peer, photo);
    expect(await isMediaFileStored(photo.mediaUrl)).toBe(true);
  });
});

describe('deleteChatData', () => {
  const deleteDataOf = ({ uid }) => deleteChatData(server.buildContext(), uid);

  test("leaves only the peer's messages, without quotes of the user", async () => {
    const { messageId } = await sendText(user);
    await sendText(peer, { replyTo: { id: messageId, senderId: user.uid, body: 'Hola' } });
    await deleteDataOf(user);
    expect(await chat.listMessages()).toMatchObject([{ senderId: peer.uid, replyTo: null }]);
  });

  test("removes the user's files", async () => {
    const { mediaUrl } = await sendPhoto(user);
    await deleteDataOf(user);
    expect(await isMediaFileStored(mediaUrl)).toBe(false);
  });

  test("erases the user's name and preview from the conversation", async () => {
    await sendText(user);
    await deleteDataOf(user);
    expect(await chat.getConversation()).toMatchObject({
      namesByMemberId: { [user.uid]: null, [peer.uid]: 'Luis Paredes' },
      lastMessage: null,
      unreadMemberIds: [],
    });
  });

  test('removes the notifications that name the user', async () => {
    await sendText(user);
    await deleteDataOf(user);
    expect(await server.listDocuments('notifications')).toEqual([]);
  });

  test("removes the user's pending syncs", async () => {
    const pendingSyncPath = `users/${user.uid}/pendingMessageSyncs/message`;
    await server.db.doc(pendingSyncPath).set({ userId: user.uid });
    await deleteDataOf(user);
    expect(await server.getDocument(pendingSyncPath)).toBeNull();
  });

  test('removes a conversation once both members are deleted', async () => {
    await deleteDataOf(user);
    await deleteDataOf(peer);
    expect(await chat.getConversation()).toBeNull();
  });
});
