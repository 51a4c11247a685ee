/** Both members derive the same ID, so a pair of users has one conversation. */
export function buildConversationId(memberIds) {
  return [...memberIds].sort().join('_');
}

/** Returns the member who is not `userId`. `fullName` is null once that account is deleted. */
export function getPeer({ memberIds, namesByMemberId }, userId) {
  const id = memberIds.find((memberId) => memberId !== userId);
  return { id, fullName: namesByMemberId[id] };
}

/** Returns "failed", "queued", "sent" or "read", or null for a received or deleted message. */
export function getDeliveryStatus(message, { userId, peerReadAt }) {
  const { senderId, deletedAt, refusal, sentAt } = message;
  if (senderId !== userId || deletedAt) return null;
  if (refusal) return 'failed';
  if (sentAt === null) return 'queued';
  return sentAt <= peerReadAt ? 'read' : 'sent';
}

/** `queuedMarkers` are the `{ conversationId, readAt }` that have not reached the server. */
export function getUnreadCount(conversation, userId, queuedMarkers) {
  const isReadOnPhone = queuedMarkers.some(
    ({ conversationId, readAt }) =>
      conversationId === conversation.id && readAt >= conversation.lastMessageAt,
  );
  return isReadOnPhone ? 0 : conversation.unreadCountsByMemberId[userId];
}

/** Moves the conversations that have a queued message to the top. `queuedIds` is oldest first. */
export function sortByQueuedMessage(conversations, queuedIds) {
  const getRank = ({ id }) => queuedIds.lastIndexOf(id);
  return [...conversations].sort(
    (first, second) =>
      getRank(second) - getRank(first) || second.lastMessageAt - first.lastMessageAt,
  );
}
