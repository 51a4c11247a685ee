import { readDocument } from '@mapire/domain/documents';
import { HOUR_MS } from '@mapire/domain/time';
import { forEachDocument } from '../../core/forEachDocument.js';
import { eraseAccountData } from './eraseAccountData.js';
import { listDeletionBlockers } from './listDeletionBlockers.js';

// An ID token is valid for an hour, and can write a report draft until it expires.
const TOMBSTONE_LIFETIME_MS = 2 * HOUR_MS;

async function finishDeletion(context, snapshot) {
  const account = readDocument(snapshot);
  // A payment that was already running when the account closed must settle first.
  const blockers = await context.db.runTransaction(
    (transaction) => listDeletionBlockers(transaction, context, account),
    { readOnly: true },
  );
  if (blockers.length > 0) return;

  await eraseAccountData(context, account.id);
  if (context.now.getTime() - account.deletedAt >= TOMBSTONE_LIFETIME_MS) {
    await snapshot.ref.delete();
  }
}

/** Erases what a failed erasure or a late write left of each deleted account. */
export const finishAccountDeletions = {
  schedule: 'every 30 minutes',
  async handler(context) {
    const tombstones = context.db.collection('accounts').orderBy('deletedAt');
    await forEachDocument(tombstones, (snapshot) => finishDeletion(context, snapshot));
  },
};
