import { z } from 'zod';
import { openWallet } from '../../wallet/wallet.js';
import { listDeletionBlockers } from './listDeletionBlockers.js';

/** Returns what stops the caller from deleting the account, and what its wallet would forfeit. */
export const getAccountDeletionStatus = {
  access: 'account',
  schema: z.object({}),
  handler(context) {
    const { db, caller } = context;
    async function readStatus(transaction) {
      const [blockers, { balanceUsdCents, points }] = await Promise.all([
        listDeletionBlockers(transaction, context, caller.account),
        openWallet(transaction, context, caller.uid),
      ]);
      return { blockers, balanceUsdCents, points };
    }
    return db.runTransaction(readStatus, { readOnly: true });
  },
};
