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
  transaction.create(db.doc(`notifications/${id}`), {
    userId,
    group,
    title,
    body,
    deepLink,
    isRead: false,
    createdAt: now,
    pushDueAt: providers.pushGateway ? now : null,
  });
}
