import { getUnreadCount, sortByQueuedMessage } from './conversations.js';

test.each([
  [0, { conversationId: 'a', readAt: 10 }],
  [2, { conversationId: 'a', readAt: 9 }],
  [2, { conversationId: 'b', readAt: 10 }],
])('getUnreadCount returns %i with the queued marker %j', (expectedCount, marker) => {
  const conversation = { id: 'a', lastMessageAt: 10, unreadCountsByMemberId: { user: 2 } };
  expect(getUnreadCount(conversation, 'user', [marker])).toBe(expectedCount);
});

test('sortByQueuedMessage puts the conversation of the newest queued message first', () => {
  const conversations = ['a', 'b', 'c', 'd'].map((id, index) => ({ id, lastMessageAt: -index }));
  const sortedIds = sortByQueuedMessage(conversations, ['c', 'd']).map(({ id }) => id);
  expect(sortedIds).toEqual(['d', 'c', 'a', 'b']);
});
