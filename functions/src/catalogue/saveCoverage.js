import { applyCoverageChanges, COVERAGE_PATH, saveCoverageSchema } from '@mapire/domain/catalogue';
import { readDocument } from '@mapire/domain/documents';
import { writeAuditRecord } from '../core/auditLog.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';

/**
 * Adds and removes zones that receive deliveries. It takes only the changes, so two people's edits
 * merge. An empty list suspends delivery.
 */
export const saveCoverage = {
  access: 'catalogue_admin',
  schema: saveCoverageSchema,
  handler(context) {
    const coverageRef = context.db.doc(COVERAGE_PATH);

    return runIdempotentTransaction(context, async (transaction) => {
      const coverage = readDocument(await transaction.get(coverageRef));
      const parishIds = applyCoverageChanges(coverage, context.input);
      transaction.set(coverageRef, { parishIds });
      writeAuditRecord(transaction, context, COVERAGE_PATH, { zoneCount: parishIds.length });
    });
  },
};
