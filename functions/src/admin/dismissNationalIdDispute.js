import { accountActionSchema } from '@mapire/domain/admin';
import { writeAuditRecord } from '../core/auditLog.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';

/** Removes the dispute that `userId` filed, and leaves the cédula with its holder. */
export const dismissNationalIdDispute = {
  access: 'admin',
  schema: accountActionSchema,
  handler(context) {
    const { userId, note } = context.input;
    return runIdempotentTransaction(context, async (transaction) => {
      const dispute = await transaction.get(context.db.doc(`nationalIdDisputes/${userId}`));
      if (!dispute.exists) return;
      transaction.delete(dispute.ref);
      writeAuditRecord(transaction, context, `accounts/${userId}`, { note });
    });
  },
};
