import { MINUTE_MS } from '@mapire/domain/time';
import { deleteChatData } from '@mapire/functions/src/chat/deleteChatData.js';
import { buildConversations, CHAT_PEERS } from './chatData.js';
import { markChatRead, openChat, writeChatMessage } from './chatMessages.js';
import { createUser } from './createUser.js';

async function createPeers(server) {
  const entries = Object.entries(CHAT_PEERS).map(async ([key, { contact, ...identity }]) => {
    const profile = { ...identity, state: 'VE-M', isIndigenous: false };
    return [key, await createUser(server, { contact, profile })];
  });
  return Object.fromEntries(await Promise.all(entries));
}

async function seedConversation(server, people, peerKey, entries) {
  const now = Date.now();
  const conversationId = await openChat(server, people.citizen, people[peerKey]);
  const getSentAt = ({ minutesAgo }) => new Date(now - minutesAgo * MINUTE_MS);

  function quoteEntry(id) {
    const { from, body } = entries.find((entry) => entry.id === id);
    return { id, senderId: people[from].uid, kind: 'text', body };
  }

  function writeEntry(entry) {
    const { id, from, body = null, attachment, replyToId, isDeleted } = entry;
    const content = { id, body, attachment, sentAt: getSentAt(entry) };
    if (replyToId) content.replyTo = quoteEntry(replyToId);
    if (isDeleted) content.deletedAt = content.sentAt;
    return writeChatMessage(server, people[from], conversationId, content);
  }

  await Promise.all(entries.map(writeEntry));
  const readAt = getSentAt(entries.findLast(({ isUnread }) => !isUnread));
  await markChatRead(server, people.citizen, conversationId, readAt);
  await markChatRead(server, people[peerKey], conversationId, readAt);
}

async function reportAndBlockScammer(server, { citizen, scammer }) {
  const conversationId = await openChat(server, citizen, scammer);
  await server.call('reportAbuse', citizen, {
    conversationId,
    messageId: 'prize-scam',
    reason: 'scam',
  });
  await server.db
    .doc(`users/${citizen.uid}/blocks/${scammer.uid}`)
    .set({ userId: citizen.uid, fullName: CHAT_PEERS.scammer.fullName, createdAt: new Date() });
}

export async function seedChat(server, users) {
  const people = { ...users, ...(await createPeers(server)) };
  await Promise.all(
    Object.entries(await buildConversations()).map(([peerKey, entries]) =>
      seedConversation(server, people, peerKey, entries),
    ),
  );
  await reportAndBlockScammer(server, people);
  await deleteChatData(server.buildContext(), people.formerUser.uid);
}
