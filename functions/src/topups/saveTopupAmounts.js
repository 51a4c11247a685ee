import { saveTopupAmountsSchema } from '@mapire/domain/topups';
import { writeAuditRecord } from '../core/auditLog.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';

/** Replaces an operator's amounts. With none, the operator takes no top-ups. */
export const saveTopupAmounts = {
  access: 'catalogue_admin',
  schema: saveTopupAmountsSchema,
  handler(context) {
    const { operatorId, amountsVesCents } = context.input;
    const operatorRef = context.db.doc(`topupOperators/${operatorId}`);

    return runIdempotentTransaction(context, (transaction) => {
      transaction.set(operatorRef, { amountsVesCents });
      writeAuditRecord(transaction, context, operatorRef.path, { amountsVesCents });
    });
  },
};
