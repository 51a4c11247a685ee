import { insertMessage, replaceMessages } from '@mapire/domain/chat';
import { getRefusal, RefusalError } from '@mapire/domain/errors';
import { randomUUID } from 'expo-crypto';
import {
  createMessage,
  defineNewestMessagesQuery,
  eraseMessageContent,
  registerChatAttachment,
  saveReadMarker,
  syncMessage,
  syncReadMarker,
} from '../../api/chat';

/** `attachment` is `{ kind, file, media }`. Without one, the message is a text. */
export function buildMessageWrite(conversationId, { body, replyTo, attachment }) {
  const { kind = 'text', file, media = null } = attachment ?? {};
  return {
    id: randomUUID(),
    kind: 'chatMessage',
    groupId: conversationId,
    payload: { conversationId, kind, body, media, replyTo },
    file,
  };
}

/** Shares the group of the messages, so it runs after a message that is still on its way. */
export function buildMessageDeletionWrite({ conversationId, id }) {
  return {
    id: `deletion_${id}`,
    kind: 'chatMessageDeletion',
    groupId: conversationId,
    payload: { conversationId, messageId: id },
  };
}

export function buildReadMarkerWrite(conversationId, readAt) {
  return {
    id: `read_${conversationId}_${readAt}`,
    kind: 'chatReadMarker',
    groupId: `read_${conversationId}`,
    payload: { conversationId, readAt },
  };
}

function updateCachedMessages(queryClient, conversationId, updateMessages) {
  queryClient.setQueryData(defineNewestMessagesQuery(conversationId).queryKey, updateMessages);
}

function rethrowDenial(error, reason) {
  if (getRefusal(error)?.reason !== 'permission_denied') throw error;
  throw new RefusalError(reason, 'the security rules denied the write');
}

// The rules give one answer for a block, a suspension and a deleted account, and so does the app.
const rethrowAsDeliveryRefusal = (error) => rethrowDenial(error, 'recipient_unavailable');

// Only a revoked session cannot delete or mark as read. The queue retries after the next sign-in.
const rethrowAsSessionRefusal = (error) => rethrowDenial(error, 'session_revoked');

async function sendMessage(
  { id, payload, mediaUrl = null },
  { backend, userId, queryClient, markDispatched },
) {
  const { conversationId } = payload;
  const reference = { conversationId, messageId: id };
  if (mediaUrl) await registerChatAttachment(backend, { ...reference, url: mediaUrl });
  const newMessage = { ...payload, id, senderId: userId, mediaUrl };
  await createMessage(backend, newMessage, markDispatched).catch(rethrowAsDeliveryRefusal);

  const { message } = await syncMessage(backend, reference);
  // Keeps the bubble on screen if the connection drops before the listener delivers it.
  updateCachedMessages(queryClient, conversationId, (cached = []) =>
    insertMessage(cached, message),
  );
}

async function deleteMessage({ payload }, { backend, queryClient }) {
  await eraseMessageContent(backend, payload).catch(rethrowAsSessionRefusal);
  const { message } = await syncMessage(backend, payload);
  if (!message) return;
  updateCachedMessages(
    queryClient,
    payload.conversationId,
    (cached) => cached && replaceMessages(cached, [message]),
  );
}

async function sendReadMarker({ payload }, { backend, userId }) {
  await saveReadMarker(backend, userId, payload).catch(rethrowAsSessionRefusal);
  await syncReadMarker(backend, payload.conversationId);
}

export const CHAT_WRITE_HANDLERS = {
  chatMessage: sendMessage,
  chatMessageDeletion: deleteMessage,
  chatReadMarker: sendReadMarker,
};
