import { FieldValue } from 'firebase-admin/firestore';

export const NEVER_READ_AT = new Date(0);

// The badge stops at "99+", and a bounded count costs one read.
const MAX_UNREAD_COUNT = 100;
const PREVIEW_MAX_LENGTH = 120;

async function getReadState(transaction, conversationRef, readerId, senderId) {
  const marker = await transaction.get(conversationRef.collection('readMarkers').doc(readerId));
  const readAt = marker.get('readAt') ?? NEVER_READ_AT;
  const unreadMessages = conversationRef
    .collection('messages')
    .where('senderId', '==', senderId)
    .where('sentAt', '>', readAt)
    .limit(MAX_UNREAD_COUNT);
  const unreadCount = (await transaction.get(unreadMessages.count())).data().count;
  return { readerId, readAt, unreadCount };
}

function buildLastMessageFields(snapshot, memberIds) {
  if (!snapshot) return { lastMessage: null };
  const { senderId, kind, body, sentAt, deletedAt = null } = snapshot.data();
  // Slicing code points keeps the two halves of an emoji together.
  const preview = body && [...body].slice(0, PREVIEW_MAX_LENGTH).join('');
  return {
    lastMessage: { id: snapshot.id, senderId, kind, body: preview, sentAt, deletedAt },
    lastMessageAt: sentAt,
    listedMemberIds: memberIds,
  };
}

/**
 * Derives the fields of a conversation that its list row shows from the messages and the read
 * markers. Nothing is incremented, so repeated and reordered calls give the same result.
 */
export async function calculateSummary(transaction, conversationRef, memberIds) {
  const [firstId, secondId] = memberIds;
  const [newestPage, ...readStates] = await Promise.all([
    transaction.get(conversationRef.collection('messages').orderBy('sentAt', 'desc').limit(1)),
    getReadState(transaction, conversationRef, firstId, secondId),
    getReadState(transaction, conversationRef, secondId, firstId),
  ]);
  const mapByMemberId = (field) =>
    Object.fromEntries(readStates.map((state) => [state.readerId, state[field]]));

  return {
    ...buildLastMessageFields(newestPage.docs[0], memberIds),
    readAtByMemberId: mapByMemberId('readAt'),
    unreadCountsByMemberId: mapByMemberId('unreadCount'),
    unreadMemberIds: readStates
      .filter(({ unreadCount }) => unreadCount > 0)
      .map(({ readerId }) => readerId),
    // The app compares this to choose between its list's copy and its own saved one.
    updatedAt: FieldValue.serverTimestamp(),
  };
}
