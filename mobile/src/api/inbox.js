import { INBOX_GROUPS } from '@mapire/domain/inbox';
import { rejectAfterTimeout } from '@mapire/domain/time';
import {
  collection,
  documentId,
  getCountFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { callFunction, REQUEST_TIMEOUT_MS } from './backend';

// A badge shows "99+" from here on.
const MAX_UNREAD_COUNT = 100;

export const INBOX_LISTS_QUERY_KEY = ['inbox', 'list'];
export const UNREAD_COUNT_QUERY_KEY = ['inbox', 'unreadCount'];

function buildInboxQuery(db, userId, groups) {
  return query(
    collection(db, 'notifications'),
    where('userId', '==', userId),
    where('group', 'in', groups),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
  );
}

function buildUnreadQuery(db, userId, maxCount) {
  return query(
    buildInboxQuery(db, userId, INBOX_GROUPS),
    where('isRead', '==', false),
    limit(maxCount),
  );
}

/** `filter` is "all" or one of INBOX_GROUPS. */
export function defineInboxQuery(userId, filter) {
  return {
    queryKey: [...INBOX_LISTS_QUERY_KEY, filter],
    buildSource: (db) => buildInboxQuery(db, userId, filter === 'all' ? INBOX_GROUPS : [filter]),
    getCursor: (notification) => [new Date(notification.createdAt), notification.id],
  };
}

/** With `deepLink`, only the notifications that open it are considered. */
export function defineNewestUnreadQuery(userId, deepLink = null) {
  const filters = deepLink ? [where('deepLink', '==', deepLink)] : [];
  return {
    queryKey: ['inbox', 'newestUnread', deepLink],
    isPersisted: !deepLink,
    buildSource: (db) => query(buildUnreadQuery(db, userId, 1), ...filters),
  };
}

export async function fetchUnreadCount({ db }, userId) {
  const request = getCountFromServer(buildUnreadQuery(db, userId, MAX_UNREAD_COUNT));
  return (await rejectAfterTimeout(request, REQUEST_TIMEOUT_MS)).data().count;
}

export function markNotificationsRead(backend, readMarker) {
  return callFunction(backend, 'markNotificationsRead', readMarker);
}
