import { isCoveredByReadMarker } from '@mapire/domain/inbox';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { INBOX_LISTS_QUERY_KEY, UNREAD_COUNT_QUERY_KEY } from '../api/inbox';
import { useDependencies } from '../context/DependenciesContext';
import { useWriteQueue } from '../context/UserContext';
import { buildInboxReadWrite } from '../offline/writes/inboxWrites';
import { updateCachedItems } from './usePagedQuery';

function markCachedNotificationsRead(queryClient, readMarker) {
  const markedIds = new Set();

  updateCachedItems(queryClient, INBOX_LISTS_QUERY_KEY, (notification) => {
    if (notification.isRead || !isCoveredByReadMarker(notification, readMarker))
      return notification;
    markedIds.add(notification.id);
    return { ...notification, isRead: true };
  });
  queryClient.setQueryData(UNREAD_COUNT_QUERY_KEY, (count = 0) =>
    readMarker.deepLink ? Math.max(0, count - markedIds.size) : 0,
  );
}

/** Returns `markRead(readMarker)`, which updates the screen at once and queues the write. */
export function useMarkNotificationsRead() {
  const { reportError } = useDependencies();
  const queryClient = useQueryClient();
  const writeQueue = useWriteQueue();

  return useCallback(
    (readMarker) => {
      markCachedNotificationsRead(queryClient, readMarker);
      writeQueue.enqueueWrites([buildInboxReadWrite(readMarker)]).catch(reportError);
    },
    [queryClient, reportError, writeQueue],
  );
}
