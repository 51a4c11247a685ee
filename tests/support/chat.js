import {
  buildTextMessage,
  markChatRead,
  openChat,
  sendChatMessage,
} from '../../dev/seed/chatMessages.js';
import { createCitizen } from './users.js';

const HISTORY_START = Date.parse('2024-12-01T16:00:00Z');

export const PHOTO_ATTACHMENT = { kind: 'image', bytes: Buffer.alloc(2048), width: 4, height: 3 };

/** Creates María (`user`), Luis (`peer`) and their conversation. */
export async function createChat(server) {
  const [user, peer] = await Promise.all([
    createCitizen(server),
    createCitizen(server, { fullName: 'Luis Paredes' }),
  ]);
  const conversationId = await openChat(server, user, peer);
  const path = `conversations/${conversationId}`;

  return {
    user,
    peer,
    conversationId,
    sendMessage: (sender, content) => sendChatMessage(server, sender, conversationId, content),
    getConversation: () => server.getDocument(path),
    /** Writes "Mensaje 1" to "Mensaje `messageCount`" from `user`. Each two share a `sentAt`. */
    async seedHistory(messageCount) {
      const batch = server.db.batch();
      for (let number = 1; number <= messageCount; number += 1) {
        const sentAt = new Date(HISTORY_START + Math.floor(number / 2));
        const message = buildTextMessage(user, conversationId, {
          body: `Mensaje ${number}`,
          sentAt,
        });
        batch.set(server.db.doc(`${path}/messages/message${number}`), message);
      }
      await batch.commit();
      await markChatRead(server, peer, conversationId);
    },
    /** Oldest first. */
    async listMessages() {
      const messages = await server.listDocuments(`${path}/messages`);
      return messages.sort((first, second) => first.sentAt - second.sentAt);
    },
  };
}

export function getBlockRef(server, user, blockedUser) {
  return server.db.doc(`users/${user.uid}/blocks/${blockedUser.uid}`);
}
