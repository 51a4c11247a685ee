import { saveDiscountCodeSchema } from '@mapire/domain/catalogue';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { writeAuditRecord } from '../core/auditLog.js';
import { requireRevision } from '../core/requireRevision.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';

/** Creates or updates a discount code. An order changes its `usesCount` but not its `revision`. */
export const saveDiscountCode = {
  access: 'catalogue_admin',
  schema: saveDiscountCodeSchema,
  handler(context) {
    const { requestId, expectedRevision, ...fields } = context.input;
    const codeRef = context.db.doc(`discountCodes/${fields.code}`);

    return runIdempotentTransaction(context, async (transaction) => {
      const savedCode = readDocument(await transaction.get(codeRef));
      if (savedCode && expectedRevision === 0) {
        throw new RefusalError('discount_code_taken', `code ${fields.code} already exists`);
      }
      requireRevision(savedCode, expectedRevision);
      transaction.set(codeRef, {
        ...fields,
        usesCount: savedCode?.usesCount ?? 0,
        revision: expectedRevision + 1,
        createdAt: new Date(savedCode?.createdAt ?? context.now),
      });
      writeAuditRecord(transaction, context, codeRef.path, fields);
    });
  },
};
