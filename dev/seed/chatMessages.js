import { randomUUID } from 'node:crypto';
import { buildMediaPath } from '@mapire/domain/uploads';

// Each function does what the app's write queue does for `user`.

const EXTENSIONS_BY_KIND = { image: 'jpg', video: 'mp4', audio: 'm4a' };

export async function openChat(server, user, peer) {
  return (await server.call('openConversation', user, { userId: peer.uid })).id;
}

async function uploadAttachment(server, user, reference, { kind, bytes, ...media }) {
  const fileName = `${randomUUID()}.${EXTENSIONS_BY_KIND[kind]}`;
  const path = buildMediaPath(user.uid, 'chat', fileName);
  const mediaUrl = await server.providers.mediaStore.upload(bytes, path);
  await server.call('registerChatAttachment', user, { ...reference, url: mediaUrl });
  const emptyMedia = {
    width: null,
    height: null,
    durationMs: null,
    waveform: null,
    thumbnail: null,
  };
  return { kind, mediaUrl, media: { ...emptyMedia, ...media, sizeBytes: bytes.length } };
}

export function buildTextMessage(user, conversationId, fields) {
  return {
    conversationId,
    senderId: user.uid,
    kind: 'text',
    body: null,
    mediaUrl: null,
    media: null,
    replyTo: null,
    sentAt: new Date(),
    ...fields,
  };
}

/**
 * Writes a message without `syncMessage`, and returns `{ conversationId, messageId, mediaUrl }`.
 * `attachment` holds the `kind`, the `bytes` and the fields of `media`.
 */
export async function writeChatMessage(server, user, conversationId, content) {
  const { id: messageId = randomUUID(), attachment, ...fields } = content;
  const reference = { conversationId, messageId };
  const mediaFields = attachment && (await uploadAttachment(server, user, reference, attachment));
  const message = buildTextMessage(user, conversationId, { ...mediaFields, ...fields });
  await server.db.doc(`conversations/${conversationId}/messages/${messageId}`).set(message);
  return { ...reference, mediaUrl: message.mediaUrl };
}

export async function sendChatMessage(server, user, conversationId, content) {
  const reference = await writeChatMessage(server, user, conversationId, content);
  await server.call('syncMessage', user, reference);
  return reference;
}

export async function markChatRead(server, user, conversationId, readAt = new Date()) {
  await server.db
    .doc(`conversations/${conversationId}/readMarkers/${user.uid}`)
    .set({ userId: user.uid, readAt });
  await server.call('syncReadMarker', user, { conversationId });
}
