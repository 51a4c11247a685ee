import { INBOX_GROUPS } from '@mapire/domain/inbox';
import { DAY_MS } from '@mapire/domain/time';
import { pickPushShard } from './pushShards.js';

const INBOX_LIFETIME_MS = 90 * DAY_MS;
// Longer than sendPush keeps retrying.
const PUSH_ONLY_LIFETIME_MS = 3 * DAY_MS;

/**
 * Writes a notification in the transaction that causes it, so a crash cannot lose the push. Call
 * `sendPush(context, id)` after the commit. `id` is derived from the event, so it is written once.
 * `deepLink` is a path of the app, such as "/reports/abc".
 */
export function createNotification(
  transaction,
  context,
  { id, userId, group, title, body, deepLink },
) {
  const { db, providers, now } = context;
  const lifetimeMs = INBOX_GROUPS.includes(group) ? INBOX_LIFETIME_MS : PUSH_ONLY_LIFETIME_MS;
  transaction.create(db.doc(`notifications/${id}`), {
    userId,
    group,
    title,
    body,
    deepLink,
    isRead: false,
    createdAt: now,
    expiresAt: new Date(now.getTime() + lifetimeMs),
    pushShard: pickPushShard(),
    pushDueAt: providers.pushGateway ? now : null,
  });
}
