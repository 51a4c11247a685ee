import { deleteNoteTemplateSchema } from '@mapire/domain/reports';
import { writeAuditRecord } from '../../core/auditLog.js';
import { runIdempotentTransaction } from '../../core/runIdempotentTransaction.js';

export const deleteNoteTemplate = {
  access: 'operator',
  schema: deleteNoteTemplateSchema,
  handler(context) {
    const templateRef = context.db.doc(`noteTemplates/${context.input.templateId}`);
    return runIdempotentTransaction(context, async (transaction) => {
      const template = await transaction.get(templateRef);
      if (!template.exists) return;
      transaction.delete(templateRef);
      writeAuditRecord(transaction, context, templateRef.path, { text: template.get('text') });
    });
  },
};
