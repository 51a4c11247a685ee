import { defineNewestUnreadQuery } from '../api/inbox';
import { useUserId } from '../context/UserContext';
import { useLiveQuery } from './useLiveQuery';
import { useMarkNotificationsRead } from './useMarkNotificationsRead';

/** Marks the notifications that open `deepLink` as read, because the calling screen shows their news. */
export function useMarkReadWhileFocused(deepLink) {
  const markRead = useMarkNotificationsRead();
  useLiveQuery(defineNewestUnreadQuery(useUserId(), deepLink), {
    onServerData([newestUnread]) {
      if (newestUnread) markRead({ deepLink, createdUntil: newestUnread.createdAt });
    },
  });
}
