import { accountActionSchema } from '@mapire/domain/admin';
import { RefusalError } from '@mapire/domain/errors';
import { writeAuditRecord } from '../core/auditLog.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { getManagedAccount } from './getManagedAccount.js';

/** Keeps a suspension, and shows `note` to the user. `reactivateAccount` grants an appeal. */
export const rejectAppeal = {
  access: 'admin',
  schema: accountActionSchema,
  handler(context) {
    const { userId, note } = context.input;
    return runIdempotentTransaction(context, async (transaction) => {
      const { account, accountRef } = await getManagedAccount(transaction, context);
      if (account.appeal?.status !== 'open') {
        throw new RefusalError('appeal_not_open', `userId ${userId} has no open appeal`);
      }
      transaction.update(accountRef, { 'appeal.status': 'rejected', 'appeal.reply': note });
      writeAuditRecord(transaction, context, accountRef.path, { note });
    });
  },
};
