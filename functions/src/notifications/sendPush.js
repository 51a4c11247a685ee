import { readDocument } from '@mapire/domain/documents';
import { DAY_MS, MINUTE_MS } from '@mapire/domain/time';
import * as logger from 'firebase-functions/logger';

const PUSH_LEASE_MS = 2 * MINUTE_MS;
const PUSH_RETRY_PERIOD_MS = 2 * DAY_MS;

// Moving pushDueAt forward stops a parallel call, and schedules the retry if this one fails.
function acquirePushLease({ db, now }, notificationRef) {
  return db.runTransaction(async (transaction) => {
    const notification = readDocument(await transaction.get(notificationRef));
    if (!notification?.pushDueAt || notification.pushDueAt > now.getTime()) return null;

    const isLastAttempt = now.getTime() - notification.createdAt > PUSH_RETRY_PERIOD_MS;
    const pushDueAt = isLastAttempt ? null : new Date(now.getTime() + PUSH_LEASE_MS);
    transaction.update(notificationRef, { pushDueAt });
    return notification;
  });
}

/**
 * Sends the push of a committed notification if it is due. A gateway failure does not fail the
 * caller: `sendPendingPushes` retries it.
 */
export async function sendPush(context, notificationId) {
  const { pushGateway } = context.providers;
  if (!pushGateway) return;

  const notificationRef = context.db.doc(`notifications/${notificationId}`);
  const notification = await acquirePushLease(context, notificationRef);
  if (!notification) return;

  const { userId, title, body, deepLink } = notification;
  try {
    await pushGateway.send(userId, title, body, { notificationId, deepLink });
  } catch (error) {
    logger.error(`pushGateway.send failed for notificationId ${notificationId}`, error);
    return;
  }
  await notificationRef.update({ pushDueAt: null });
}
