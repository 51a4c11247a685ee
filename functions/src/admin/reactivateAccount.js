import { accountActionSchema } from '@mapire/domain/admin';
import { writeAuditRecord } from '../core/auditLog.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { getManagedAccount } from './getManagedAccount.js';

export const reactivateAccount = {
  access: 'admin',
  schema: accountActionSchema,
  handler(context) {
    return runIdempotentTransaction(context, async (transaction) => {
      const { accountRef } = await getManagedAccount(transaction, context);
      transaction.update(accountRef, {
        isSuspended: false,
        suspendedAt: null,
        suspensionNote: null,
        appeal: null,
        appealedAt: null,
      });
      writeAuditRecord(transaction, context, accountRef.path, { note: context.input.note });
    });
  },
};
