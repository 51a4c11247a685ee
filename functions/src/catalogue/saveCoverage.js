import { COVERAGE_PATH, saveCoverageSchema } from '@mapire/domain/catalogue';
import { writeAuditRecord } from '../core/auditLog.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';

/** Replaces the list of zones that receive deliveries. An empty list suspends delivery. */
export const saveCoverage = {
  access: 'catalogue_admin',
  schema: saveCoverageSchema,
  handler(context) {
    const parishIds = [...new Set(context.input.parishIds)];

    return runIdempotentTransaction(context, (transaction) => {
      transaction.set(context.db.doc(COVERAGE_PATH), { parishIds });
      writeAuditRecord(transaction, context, COVERAGE_PATH, { zoneCount: parishIds.length });
    });
  },
};
