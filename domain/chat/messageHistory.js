// Every array of messages here is ordered newest first.

export const MESSAGE_PAGE_SIZE = 25;

/**
 * Returns `newestPage` followed by the older part of `history`. When the two do not overlap,
 * messages are missing between them, so `history` is dropped and has to be paged in again.
 */
export function mergeNewestPage(history, newestPage) {
  const overlapIndex = history.findIndex(({ id }) => id === newestPage.at(-1)?.id);
  return overlapIndex === -1 ? newestPage : [...newestPage, ...history.slice(overlapIndex + 1)];
}

/** Appends the page that follows `cursorMessage`, unless `history` no longer ends with it. */
export function appendOlderPage(history, cursorMessage, olderPage) {
  return history.at(-1)?.id === cursorMessage.id ? [...history, ...olderPage] : history;
}

export function replaceMessages(history, changedMessages) {
  return history.map((message) => changedMessages.find(({ id }) => id === message.id) ?? message);
}

export function insertMessage(history, message) {
  return [message, ...history.filter(({ id }) => id !== message.id)].sort(
    (first, second) => second.sentAt - first.sentAt,
  );
}

/** Returns the fields that turn a message into its "deleted" notice. */
export function buildDeletionFields(deletedAt) {
  return { body: null, mediaUrl: null, media: null, replyTo: null, deletedAt };
}

export function buildQuote({ id, senderId, kind, body }) {
  return { id, senderId, kind, body };
}

/**
 * Adds what only this phone knows to `serverMessages`. A queued message is newer than every
 * server message whatever the phone's clock says. `deletedAtById` holds the queued deletions.
 */
export function applyQueuedChanges(serverMessages, queuedMessages, deletedAtById) {
  const serverIds = new Set(serverMessages.map(({ id }) => id));
  const unsentMessages = queuedMessages.filter(({ id }) => !serverIds.has(id));

  return [...unsentMessages, ...serverMessages].map((message) => {
    const deletedAt = deletedAtById.get(message.id);
    return deletedAt ? { ...message, ...buildDeletionFields(deletedAt) } : message;
  });
}
