import { saveDiscountCodeSchema } from '@mapire/domain/catalogue';
import { RefusalError } from '@mapire/domain/errors';
import { writeAuditRecord } from '../core/auditLog.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';

/** Creates or updates a discount code and keeps its `usesCount`. `isNew` never replaces one. */
export const saveDiscountCode = {
  access: 'catalogue_admin',
  schema: saveDiscountCodeSchema,
  handler(context) {
    const { requestId, isNew, ...fields } = context.input;
    const codeRef = context.db.doc(`discountCodes/${fields.code}`);

    return runIdempotentTransaction(context, async (transaction) => {
      const { exists } = await transaction.get(codeRef);
      if (exists && isNew) {
        throw new RefusalError('discount_code_taken', `code ${fields.code} already exists`);
      }
      if (exists) transaction.update(codeRef, fields);
      else transaction.create(codeRef, { ...fields, usesCount: 0, createdAt: context.now });
      writeAuditRecord(transaction, context, codeRef.path, fields);
    });
  },
};
