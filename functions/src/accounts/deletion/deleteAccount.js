import { randomUUID } from 'node:crypto';
import { RefusalError } from '@mapire/domain/errors';
import { centsSchema } from '@mapire/domain/money';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { openWallet } from '../../wallet/wallet.js';
import { eraseAccountData } from './eraseAccountData.js';
import { listDeletionBlockers } from './listDeletionBlockers.js';
import { markAccountDeleted } from './markAccountDeleted.js';

// The transactions outlive the wallet, so a last one brings their sum to zero.
function forfeitWallet(wallet, forfeitedUsdCents) {
  const { balanceUsdCents, points } = wallet;
  if (balanceUsdCents > forfeitedUsdCents) {
    throw new RefusalError(
      'deletion_balance_changed',
      `balanceUsdCents ${balanceUsdCents} exceeds forfeitedUsdCents ${forfeitedUsdCents}`,
    );
  }
  if (balanceUsdCents === 0 && points === 0) return;
  wallet.addEntry({
    id: randomUUID(),
    type: 'spend',
    refId: null,
    title: 'Cuenta eliminada',
    amountUsdCents: -balanceUsdCents,
    pointsDelta: -points,
  });
}

async function closeAccount(transaction, context) {
  const { db, caller, input } = context;
  const [[blocker], wallet, identities] = await Promise.all([
    listDeletionBlockers(transaction, context, caller.account),
    openWallet(transaction, context, caller.uid),
    transaction.get(db.collection('identities').where('userId', '==', caller.uid)),
  ]);
  if (blocker) {
    throw new RefusalError(`deletion_${blocker}`, `user ${caller.uid} has the blocker ${blocker}`);
  }

  forfeitWallet(wallet, input.forfeitedUsdCents);
  identities.forEach(({ ref }) => transaction.delete(ref));
  transaction.delete(db.doc(`users/${caller.uid}`));
  markAccountDeleted(transaction, context, caller.uid);
}

/** Deletes the caller's account. `forfeitedUsdCents` is the balance that the user agreed to lose. */
export const deleteAccount = {
  access: 'account',
  schema: z.object({ forfeitedUsdCents: centsSchema }),
  async handler(context) {
    const { uid } = context.caller;
    await context.db.runTransaction((transaction) => closeAccount(transaction, context));
    // The account is closed whatever happens here: finishAccountDeletions repeats the erasure.
    await eraseAccountData(context, uid).catch((error) =>
      logger.error(`erasing the data of user ${uid} failed`, error),
    );
  },
};
