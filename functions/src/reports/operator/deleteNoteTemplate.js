import { deleteNoteTemplateSchema } from '@mapire/domain/reports';
import { writeAuditRecord } from '../../core/auditLog.js';
import { runIdempotentTransaction } from '../../core/runIdempotentTransaction.js';

export const deleteNoteTemplate = {
  access: 'operator',
  schema: deleteNoteTemplateSchema,
  handler(context) {
    const templateRef = context.db.doc(`noteTemplates/${context.input.templateId}`);
    return runIdempotentTransaction(context, (transaction) => {
      transaction.delete(templateRef);
      writeAuditRecord(transaction, context, templateRef.path);
    });
  },
};
