import { saveBillerSchema } from '@mapire/domain/bills';
import { RefusalError } from '@mapire/domain/errors';
import { writeAuditRecord } from '../core/auditLog.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';

export const saveBiller = {
  access: 'catalogue_admin',
  schema: saveBillerSchema,
  handler(context) {
    const { requestId, billerId, isNew, ...biller } = context.input;
    const billerRef = context.db.doc(`billers/${billerId}`);

    return runIdempotentTransaction(context, async (transaction) => {
      if (isNew && (await transaction.get(billerRef)).exists) {
        throw new RefusalError('biller_code_taken', `biller ${billerId} already exists`);
      }
      transaction.set(billerRef, biller);
      writeAuditRecord(transaction, context, billerRef.path, { name: biller.name });
    });
  },
};
