/**
 * Replaces the account with a tombstone that holds no contact and accepts no session.
 * `finishAccountDeletions` erases the data of each tombstone and then removes it.
 */
export function markAccountDeleted(transaction, { db, now }, userId) {
  transaction.set(db.doc(`accounts/${userId}`), {
    roles: [],
    minAuthTimeSeconds: Number.MAX_SAFE_INTEGER,
    deletedAt: now,
  });
}
