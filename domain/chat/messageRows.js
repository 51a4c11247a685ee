import { getCaracasDate } from '../time/index.js';
import { getDeliveryStatus } from './conversations.js';

/**
 * Returns one row per message, oldest first, for `messages` ordered newest first. A row holds
 * `dayStartAt` when it opens a Caracas day and `status` when it is the user's own.
 * `unreadRange` is `{ after, until }`: the server times that were unread when the screen opened.
 */
export function buildMessageRows(messages, { userId, peerReadAt, unreadRange }) {
  const oldestFirst = [...messages].reverse();
  const deletedById = new Map(
    messages.filter(({ deletedAt }) => deletedAt).map((message) => [message.id, message]),
  );
  const firstUnread = oldestFirst.find(
    ({ senderId, sentAt }) =>
      senderId !== userId && sentAt > unreadRange.after && sentAt <= unreadRange.until,
  );
  let latestDate = '';

  return oldestFirst.map((message, index) => {
    const shownAt = message.sentAt ?? message.queuedAt;
    // queuedAt comes from the phone's clock, which can be days behind: days only move forward.
    const isDayStart = getCaracasDate(shownAt) > latestDate;
    if (isDayStart) latestDate = getCaracasDate(shownAt);

    return {
      message,
      isOwn: message.senderId === userId,
      shownAt,
      status: getDeliveryStatus(message, { userId, peerReadAt }),
      quote: deletedById.get(message.replyTo?.id) ?? message.replyTo,
      dayStartAt: isDayStart ? shownAt : null,
      isFirstUnread: message === firstUnread,
      isGroupEnd: oldestFirst[index + 1]?.senderId !== message.senderId,
    };
  });
}
