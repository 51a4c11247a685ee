import { RefusalError } from '@mapire/domain/errors';
import { writeAuditRecord } from '../core/auditLog.js';
import { createAccount } from '../core/identities.js';

/** Creates an account with `roles` for a `contact` that has never signed in. */
export function createStaffAccount(transaction, context, contact, roles) {
  const userId = createAccount(transaction, context, contact, roles);
  writeAuditRecord(transaction, context, `accounts/${userId}`, { fromRoles: [], toRoles: roles });
}

/** Replaces the roles of `account`. Staff are never suspended, so every admin can act. */
export function replaceRoles(transaction, context, account, roles) {
  if (account.isSuspended) {
    throw new RefusalError('staff_account_suspended', `account ${account.id} is suspended`);
  }
  const accountRef = context.db.doc(`accounts/${account.id}`);
  transaction.update(accountRef, { roles, rolesUpdatedAt: context.now });
  writeAuditRecord(transaction, context, accountRef.path, {
    fromRoles: account.roles,
    toRoles: roles,
  });
}
