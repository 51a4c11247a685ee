import { RefusalError } from '@mapire/domain/errors';
import { revealReporterFieldSchema } from '@mapire/domain/reports';
import { HOUR_MS } from '@mapire/domain/time';
import { writeAuditRecord } from '../../core/auditLog.js';
import { getReporterData } from './reporterData.js';

/**
 * Returns one masked identifier in full and records who asked. It keeps no request receipt, which
 * would store the value: a repeated call leaves another audit record.
 */
export const revealReporterField = {
  access: 'operator',
  schema: revealReporterFieldSchema,
  rateLimit: { maxCount: 60, windowMs: HOUR_MS },
  handler(context) {
    const { reportId, field } = context.input;
    return context.db.runTransaction(async (transaction) => {
      const { number, identifiers } = await getReporterData(transaction, context);
      const value = identifiers[field];
      if (!value) {
        throw new RefusalError('reporter_field_missing', `report ${reportId} has no ${field}`);
      }
      writeAuditRecord(transaction, context, `reports/${reportId}`, { number, field });
      return { value };
    });
  },
};
