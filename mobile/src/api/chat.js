import { buildDeletionFields, buildQuote, MESSAGE_PAGE_SIZE } from '@mapire/domain/chat';
import { readDocument } from '@mapire/domain/documents';
import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import { callFunction } from './backend';
import { buildPageQuery, fetchSource, runDocumentTransaction } from './firestore';

const MAX_UNREAD_CONVERSATION_COUNT = 10;
const RECENT_DELETION_COUNT = 10;

export const CONVERSATION_LIST_QUERY_KEY = ['chat', 'conversations'];

const getMessagesRef = (db, conversationId) =>
  collection(db, 'conversations', conversationId, 'messages');
const getBlocksRef = (db, userId) => collection(db, 'users', userId, 'blocks');
const orderNewestFirst = (field) => [orderBy(field, 'desc'), orderBy(documentId(), 'desc')];

function buildMessagePageQuery(db, conversationId, cursor) {
  const messages = query(getMessagesRef(db, conversationId), ...orderNewestFirst('sentAt'));
  return buildPageQuery(messages, MESSAGE_PAGE_SIZE, cursor);
}

export function defineConversationListQuery(userId) {
  return {
    queryKey: CONVERSATION_LIST_QUERY_KEY,
    isEssential: true,
    buildSource: (db) =>
      query(
        collection(db, 'conversations'),
        where('listedMemberIds', 'array-contains', userId),
        ...orderNewestFirst('lastMessageAt'),
      ),
    getCursor: ({ lastMessageAt, id }) => [new Date(lastMessageAt), id],
  };
}

export function defineUnreadConversationsQuery(userId) {
  return {
    queryKey: ['chat', 'unread'],
    buildSource: (db) =>
      query(
        collection(db, 'conversations'),
        where('unreadMemberIds', 'array-contains', userId),
        limit(MAX_UNREAD_CONVERSATION_COUNT),
      ),
  };
}

export function defineConversationQuery(conversationId) {
  return {
    queryKey: ['chat', 'conversation', conversationId],
    buildSource: (db) => doc(db, 'conversations', conversationId),
  };
}

export function defineNewestMessagesQuery(conversationId) {
  return {
    queryKey: ['chat', 'messages', conversationId],
    buildSource: (db) => buildMessagePageQuery(db, conversationId),
  };
}

/** Only a deleted message has `deletedAt`, so the ordering also filters. */
export function defineRecentDeletionsQuery(conversationId) {
  return {
    queryKey: ['chat', 'deletions', conversationId],
    isPersisted: false,
    buildSource: (db) =>
      query(
        getMessagesRef(db, conversationId),
        orderBy('deletedAt', 'desc'),
        limit(RECENT_DELETION_COUNT),
      ),
  };
}

export function defineBlockQuery(userId, peerId) {
  return {
    queryKey: ['chat', 'block', peerId],
    buildSource: (db) => doc(getBlocksRef(db, userId), peerId),
  };
}

export function defineBlockListQuery(userId) {
  return {
    queryKey: ['chat', 'blocks'],
    buildSource: (db) => query(getBlocksRef(db, userId), ...orderNewestFirst('createdAt')),
    getCursor: ({ createdAt, id }) => [new Date(createdAt), id],
  };
}

export function fetchMessagesBefore({ db }, { conversationId, sentAt, id }) {
  return fetchSource(buildMessagePageQuery(db, conversationId, [new Date(sentAt), id]));
}

/** Makes the server run `syncMessage` by itself if this phone's call never arrives. */
function addPendingSync(transaction, db, { id, senderId, conversationId }) {
  const pendingSyncRef = doc(db, 'users', senderId, 'pendingMessageSyncs', id);
  transaction.set(pendingSyncRef, { userId: senderId, conversationId });
}

/**
 * Creates the message unless an earlier attempt has. `onBeforeCommit` runs once the server has
 * answered the read, so a message that never left the phone can still be cancelled.
 */
export function createMessage({ db }, { id, replyTo, ...message }, onBeforeCommit) {
  const messagesRef = getMessagesRef(db, message.conversationId);
  return runDocumentTransaction(doc(messagesRef, id), async (transaction, snapshot) => {
    if (snapshot.exists()) return;
    // The rules compare a quote with its original, which can have been deleted in the meantime.
    const original = replyTo && readDocument(await transaction.get(doc(messagesRef, replyTo.id)));
    const quote = original && !original.deletedAt ? buildQuote(original) : null;
    await onBeforeCommit();
    transaction.set(snapshot.ref, { ...message, replyTo: quote, sentAt: serverTimestamp() });
    addPendingSync(transaction, db, { ...message, id });
  });
}

export function eraseMessageContent({ db }, { conversationId, messageId }) {
  const messageRef = doc(getMessagesRef(db, conversationId), messageId);
  return runDocumentTransaction(messageRef, (transaction, snapshot) => {
    const message = readDocument(snapshot);
    if (!message || message.deletedAt) return;
    transaction.update(messageRef, buildDeletionFields(serverTimestamp()));
    addPendingSync(transaction, db, message);
  });
}

/** Moves the marker forward only: another phone of the same user can be ahead. */
export function saveReadMarker({ db }, userId, { conversationId, readAt }) {
  const markerRef = doc(db, 'conversations', conversationId, 'readMarkers', userId);
  return runDocumentTransaction(markerRef, (transaction, snapshot) => {
    if (readDocument(snapshot)?.readAt >= readAt) return;
    transaction.set(markerRef, { userId, readAt: new Date(readAt) });
  });
}

export function blockUser({ db }, userId, { id, fullName }) {
  return runDocumentTransaction(doc(getBlocksRef(db, userId), id), (transaction, snapshot) => {
    if (snapshot.exists()) return;
    transaction.set(snapshot.ref, { userId, fullName, createdAt: serverTimestamp() });
  });
}

export function unblockUser({ db }, userId, { id }) {
  return runDocumentTransaction(doc(getBlocksRef(db, userId), id), (transaction, snapshot) => {
    transaction.delete(snapshot.ref);
  });
}

export function findUser(backend, phoneOrEmail) {
  return callFunction(backend, 'findUser', { phoneOrEmail });
}

export function openConversation(backend, userId) {
  return callFunction(backend, 'openConversation', { userId });
}

export function registerChatAttachment(backend, input) {
  return callFunction(backend, 'registerChatAttachment', input);
}

export function syncMessage(backend, input) {
  return callFunction(backend, 'syncMessage', input);
}

export function syncReadMarker(backend, conversationId) {
  return callFunction(backend, 'syncReadMarker', { conversationId });
}

export function reportAbuse(backend, input) {
  return callFunction(backend, 'reportAbuse', input);
}
