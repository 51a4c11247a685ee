import { getUnreadCount } from '@mapire/domain/chat';
import { useStore } from 'zustand';
import { defineUnreadConversationsQuery } from '../api/chat';
import { useUserId, useWriteQueue } from '../context/UserContext';
import { useLiveQuery } from './useLiveQuery';

/** Sums the unread messages of `conversations`, without those that were read offline. */
export function useUnreadCount(conversations) {
  const userId = useUserId();
  return useStore(useWriteQueue().store, ({ items }) => {
    const queuedMarkers = items
      .filter(({ kind }) => kind === 'chatReadMarker')
      .map(({ payload }) => payload);
    return conversations.reduce(
      (total, conversation) => total + getUnreadCount(conversation, userId, queuedMarkers),
      0,
    );
  });
}

/** Returns the count for the Chat badge. */
export function useUnreadMessageCount() {
  const { data: conversations = [] } = useLiveQuery(defineUnreadConversationsQuery(useUserId()));
  return useUnreadCount(conversations);
}
