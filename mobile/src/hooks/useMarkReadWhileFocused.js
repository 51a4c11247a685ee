import { useEffect } from 'react';
import { defineNewestUnreadQuery } from '../api/inbox';
import { useUserId } from '../context/UserContext';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useLiveQuery } from './useLiveQuery';
import { useMarkNotificationsRead } from './useMarkNotificationsRead';

/** Marks the notifications that open `deepLink` as read, because the calling screen shows their news. */
export function useMarkReadWhileFocused(deepLink) {
  const markRead = useMarkNotificationsRead();
  const isVisible = useIsScreenVisible();
  const [newestUnread] = useLiveQuery(defineNewestUnreadQuery(useUserId(), deepLink)).data ?? [];
  // Sending its push updates a notification twice, but never its createdAt.
  const createdUntil = newestUnread?.createdAt;

  useEffect(() => {
    if (isVisible && createdUntil) markRead({ deepLink, createdUntil });
  }, [createdUntil, deepLink, isVisible, markRead]);
}
