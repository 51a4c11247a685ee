import { useEffect } from 'react';
import { defineNewestUnreadQuery } from '../api/inbox';
import { useUserId } from '../context/UserContext';
import { useLiveQuery } from './useLiveQuery';
import { useMarkNotificationsRead } from './useMarkNotificationsRead';

/** Marks the notifications that open `deepLink` as read, because the calling screen shows their news. */
export function useMarkReadWhileFocused(deepLink) {
  const markRead = useMarkNotificationsRead();
  const [newestUnread] = useLiveQuery(defineNewestUnreadQuery(useUserId(), deepLink)).data ?? [];
  // Sending its push updates a notification twice, but never its createdAt.
  const createdUntil = newestUnread?.createdAt;

  useEffect(() => {
    if (createdUntil) markRead({ deepLink, createdUntil });
  }, [createdUntil, deepLink, markRead]);
}
