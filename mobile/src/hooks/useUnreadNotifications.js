import { useQuery } from '@tanstack/react-query';
import { defineNewestUnreadQuery, fetchUnreadCount, UNREAD_COUNT_QUERY_KEY } from '../api/inbox';
import { useDependencies } from '../context/DependenciesContext';
import { useUserId } from '../context/UserContext';
import { useLiveQuery } from './useLiveQuery';

/**
 * Returns `{ unreadCount, newestCreatedAt }` of the inbox. Firestore cannot listen to a count, so
 * a listener on the newest unread notification triggers it: two reads, however many there are.
 */
export function useUnreadNotifications() {
  const { backend } = useDependencies();
  const userId = useUserId();
  const { data: unreadCount, refetch } = useQuery({
    queryKey: UNREAD_COUNT_QUERY_KEY,
    queryFn: () => fetchUnreadCount(backend, userId),
    initialData: 0,
    staleTime: Infinity,
  });
  const { data } = useLiveQuery(defineNewestUnreadQuery(userId), { onServerData: () => refetch() });
  return { unreadCount, newestCreatedAt: data?.[0]?.createdAt };
}
