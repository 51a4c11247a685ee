import { accountActionSchema } from '@mapire/domain/admin';
import { RefusalError } from '@mapire/domain/errors';
import { writeAuditRecord } from '../core/auditLog.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { getManagedAccount } from './getManagedAccount.js';

const MAX_UPHELD_REPORT_COUNT = 200;

/** Suspends a citizen, who is shown `note`, and upholds the open abuse reports against them. */
export const suspendAccount = {
  access: 'admin',
  schema: accountActionSchema,
  handler(context) {
    const { db, input, now } = context;
    return runIdempotentTransaction(context, async (transaction) => {
      const [{ account, accountRef }, abuseReports] = await Promise.all([
        getManagedAccount(transaction, context),
        transaction.get(
          db
            .collection('abuseReports')
            .where('reportedUserId', '==', input.userId)
            .where('status', '==', 'open')
            .limit(MAX_UPHELD_REPORT_COUNT),
        ),
      ]);
      if (account.roles.length > 0) {
        throw new RefusalError('staff_not_suspendable', `account ${account.id} has roles`);
      }

      transaction.update(accountRef, {
        isSuspended: true,
        suspendedAt: now,
        suspensionNote: input.note,
      });
      abuseReports.forEach(({ ref }) =>
        transaction.update(ref, { status: 'upheld', reviewedAt: now }),
      );
      writeAuditRecord(transaction, context, accountRef.path, { note: input.note });
    });
  },
};
