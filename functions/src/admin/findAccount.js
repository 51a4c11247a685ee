import { findAccountSchema } from '@mapire/domain/admin';
import { HOUR_MS } from '@mapire/domain/time';
import { writeAuditRecord } from '../core/auditLog.js';
import { findAccountByIdentifier } from '../core/identities.js';

/** Returns the uid that holds a cédula or a contact, or null. A match leaves an audit record. */
export const findAccount = {
  access: 'admin',
  schema: findAccountSchema,
  rateLimit: { maxCount: 120, windowMs: HOUR_MS },
  handler(context) {
    return context.db.runTransaction(async (transaction) => {
      const account = await findAccountByIdentifier(transaction, context, context.input.identifier);
      if (account) writeAuditRecord(transaction, context, `accounts/${account.id}`);
      return { userId: account?.id ?? null };
    });
  },
};
