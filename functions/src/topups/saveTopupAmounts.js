import { readDocument } from '@mapire/domain/documents';
import { saveTopupAmountsSchema } from '@mapire/domain/topups';
import { writeAuditRecord } from '../core/auditLog.js';
import { requireRevision } from '../core/requireRevision.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';

/** Replaces an operator's amounts. With none, the operator takes no top-ups. */
export const saveTopupAmounts = {
  access: 'catalogue_admin',
  schema: saveTopupAmountsSchema,
  handler(context) {
    const { operatorId, expectedRevision, amountsVesCents } = context.input;
    const operatorRef = context.db.doc(`topupOperators/${operatorId}`);

    return runIdempotentTransaction(context, async (transaction) => {
      requireRevision(readDocument(await transaction.get(operatorRef)), expectedRevision);
      transaction.set(operatorRef, { amountsVesCents, revision: expectedRevision + 1 });
      writeAuditRecord(transaction, context, operatorRef.path, { amountsVesCents });
    });
  },
};
