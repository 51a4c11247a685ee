import { saveBillerSchema } from '@mapire/domain/bills';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { buildSortName } from '@mapire/domain/text';
import { writeAuditRecord } from '../core/auditLog.js';
import { requireRevision } from '../core/requireRevision.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';

export const saveBiller = {
  access: 'catalogue_admin',
  schema: saveBillerSchema,
  handler(context) {
    const { requestId, billerId, expectedRevision, ...biller } = context.input;
    const billerRef = context.db.doc(`billers/${billerId}`);

    return runIdempotentTransaction(context, async (transaction) => {
      const savedBiller = readDocument(await transaction.get(billerRef));
      if (savedBiller && expectedRevision === 0) {
        throw new RefusalError('biller_code_taken', `biller ${billerId} already exists`);
      }
      requireRevision(savedBiller, expectedRevision);
      transaction.set(billerRef, {
        ...biller,
        sortName: buildSortName(biller.name),
        revision: expectedRevision + 1,
      });
      writeAuditRecord(transaction, context, billerRef.path, { name: biller.name });
    });
  },
};
