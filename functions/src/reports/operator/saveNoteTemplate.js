import { readDocuments } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { MAX_NOTE_TEMPLATE_COUNT, saveNoteTemplateSchema } from '@mapire/domain/reports';
import { writeAuditRecord } from '../../core/auditLog.js';
import { runIdempotentTransaction } from '../../core/runIdempotentTransaction.js';

/** Adds a note to the templates that all operators share, unless they already hold its text. */
export const saveNoteTemplate = {
  access: 'operator',
  schema: saveNoteTemplateSchema,
  handler(context) {
    const { text } = context.input;
    const templatesRef = context.db.collection('noteTemplates');

    return runIdempotentTransaction(context, async (transaction) => {
      const templates = readDocuments(
        await transaction.get(templatesRef.limit(MAX_NOTE_TEMPLATE_COUNT)),
      );
      if (templates.some((template) => template.text === text)) return;
      if (templates.length === MAX_NOTE_TEMPLATE_COUNT) {
        throw new RefusalError('note_template_limit', `${templates.length} templates exist`, {
          maxCount: MAX_NOTE_TEMPLATE_COUNT,
        });
      }

      const templateRef = templatesRef.doc();
      transaction.create(templateRef, { text, createdAt: context.now });
      writeAuditRecord(transaction, context, templateRef.path, { text });
    });
  },
};
