import { appealSchema } from '@mapire/domain/accounts';
import { RefusalError } from '@mapire/domain/errors';

/** Asks the admins to review the caller's suspension. Only its first appeal is stored. */
export const appealSuspension = {
  access: 'account',
  schema: appealSchema,
  handler({ db, caller, input, now }) {
    return db.runTransaction(async (transaction) => {
      const account = await transaction.get(db.doc(`accounts/${caller.uid}`));
      if (!account.get('isSuspended')) {
        throw new RefusalError('account_not_suspended', `user ${caller.uid} is not suspended`);
      }
      if (account.get('appeal')) return;
      transaction.update(account.ref, {
        appeal: { status: 'open', text: input.text, reply: null },
        appealedAt: now,
      });
    });
  },
};
