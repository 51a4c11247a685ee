import { useEffect, useState } from 'react';
import { useDependencies } from '../../../context/DependenciesContext';
import { useUserId, useWriteQueue } from '../../../context/UserContext';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { buildReadMarkerWrite } from '../../../offline/writes/chatWrites';

/**
 * Returns `markRowsShown()`, for when the list reaches its end. The read marker of the newest
 * received message is then queued as soon as the user can see the screen.
 */
export function useReadMarker({ id: conversationId, readAtByMemberId }, rows) {
  const { reportError } = useDependencies();
  const userId = useUserId();
  const writeQueue = useWriteQueue();
  const isVisible = useIsScreenVisible();
  const [newestShownAt, setNewestShownAt] = useState(0);
  const needsMarker = isVisible && newestShownAt > readAtByMemberId[userId];

  useEffect(() => {
    if (!needsMarker) return;
    writeQueue
      .enqueueWrites([buildReadMarkerWrite(conversationId, newestShownAt)])
      .catch(reportError);
  }, [conversationId, needsMarker, newestShownAt, reportError, writeQueue]);

  return () => setNewestShownAt(rows.findLast(({ isOwn }) => !isOwn)?.message.sentAt ?? 0);
}
