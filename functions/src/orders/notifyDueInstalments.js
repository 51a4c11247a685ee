import { readDocument } from '@mapire/domain/documents';
import { buildOrderLink } from '@mapire/domain/orders';
import { forEachDocument } from '../core/forEachDocument.js';
import { createNotification } from '../notifications/createNotification.js';
import { sendPush } from '../notifications/sendPush.js';

/**
 * Applies `changes` to each due instalment whose `timeField` has passed, and notifies its owner.
 * `changes` must take the instalment out of that selection, which makes each notification unique.
 */
export async function notifyDueInstalments(context, { timeField, changes, title, buildBody }) {
  const { db, now } = context;

  async function recordNotification(transaction, instalmentRef) {
    const instalment = readDocument(await transaction.get(instalmentRef));
    if (instalment.status !== 'due' || instalment[timeField] === null) return null;

    const { orderId, index, userId } = instalment;
    const id = `${orderId}_${index}_${timeField}`;
    transaction.update(instalmentRef, changes);
    createNotification(transaction, context, {
      id,
      userId,
      group: 'instalments',
      title,
      body: buildBody(instalment),
      deepLink: buildOrderLink(orderId),
    });
    return id;
  }

  const instalments = db
    .collectionGroup('instalments')
    .where('status', '==', 'due')
    .where(timeField, '<=', now);
  await forEachDocument(instalments, async ({ ref }) => {
    const id = await db.runTransaction((transaction) => recordNotification(transaction, ref));
    if (id) await sendPush(context, id);
  });
}
