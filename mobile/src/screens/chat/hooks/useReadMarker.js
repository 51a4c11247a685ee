import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useDependencies } from '../../../context/DependenciesContext';
import { useUserId, useWriteQueue } from '../../../context/UserContext';
import { buildReadMarkerWrite } from '../../../offline/writes/chatWrites';

/** Queues a read marker for the newest received message while the user can see the screen. */
export function useReadMarker({ id: conversationId, readAtByMemberId }, messages) {
  const { reportError } = useDependencies();
  const userId = useUserId();
  const writeQueue = useWriteQueue();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isVisible = useIsFocused() && isForeground;
  const newestReceivedAt = messages.find(({ senderId }) => senderId !== userId)?.sentAt;
  const hasUnreadMessage = newestReceivedAt > readAtByMemberId[userId];

  useEffect(() => {
    if (!isVisible || !hasUnreadMessage) return;
    writeQueue
      .enqueueWrites([buildReadMarkerWrite(conversationId, newestReceivedAt)])
      .catch(reportError);
  }, [conversationId, hasUnreadMessage, isVisible, newestReceivedAt, reportError, writeQueue]);
}
