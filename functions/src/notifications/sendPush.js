import { DELETED_USER_ID } from '@mapire/domain/accounts';
import { readDocument } from '@mapire/domain/documents';
import { getPushDeliveryTime, resolveUserSettings } from '@mapire/domain/settings';
import { DAY_MS, MINUTE_MS } from '@mapire/domain/time';
import * as logger from 'firebase-functions/logger';

const PUSH_LEASE_MS = 2 * MINUTE_MS;
const PUSH_RETRY_PERIOD_MS = 2 * DAY_MS;

async function readDeliveryTime(transaction, { db, now }, { userId, group }) {
  if (userId === DELETED_USER_ID) return null;
  const savedSettings = readDocument(await transaction.get(db.doc(`userSettings/${userId}`)));
  return getPushDeliveryTime(resolveUserSettings(savedSettings), group, now.getTime());
}

// Moving pushDueAt forward stops a parallel call, and schedules the retry if this one fails.
function acquirePushLease(context, notificationRef) {
  const nowMs = context.now.getTime();
  return context.db.runTransaction(async (transaction) => {
    const notification = readDocument(await transaction.get(notificationRef));
    if (!notification?.pushDueAt || notification.pushDueAt > nowMs) return null;

    const deliveryMs = await readDeliveryTime(transaction, context, notification);
    if (deliveryMs !== nowMs) {
      transaction.update(notificationRef, { pushDueAt: deliveryMs && new Date(deliveryMs) });
      return null;
    }

    const isLastAttempt = nowMs - notification.createdAt > PUSH_RETRY_PERIOD_MS;
    const pushDueAt = isLastAttempt ? null : new Date(nowMs + PUSH_LEASE_MS);
    transaction.update(notificationRef, { pushDueAt });
    return notification;
  });
}

/**
 * Sends the push of a committed notification if it is due. The user's settings can drop it, or
 * defer it until quiet hours end. A gateway failure does not fail the caller: `sendPendingPushes`
 * retries it.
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
