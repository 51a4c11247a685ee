import { setStaffRolesSchema } from '@mapire/domain/admin';
import { RefusalError } from '@mapire/domain/errors';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { getManagedAccount } from './getManagedAccount.js';
import { replaceRoles } from './staffRoles.js';

// Read in the transaction, so that two admins cannot remove each other at once.
async function requireAnotherAdmin(transaction, { db }) {
  const admins = await transaction.get(
    db.collection('accounts').where('roles', 'array-contains', 'admin').limit(2),
  );
  if (admins.size < 2) throw new RefusalError('last_admin', 'only one account has the admin role');
}

/** Replaces an account's roles. Callables and rules read them on every request. */
export const setStaffRoles = {
  access: 'admin',
  schema: setStaffRolesSchema,
  handler(context) {
    const { roles } = context.input;
    return runIdempotentTransaction(context, async (transaction) => {
      const { account } = await getManagedAccount(transaction, context);
      if (account.roles.includes('admin') && !roles.includes('admin')) {
        await requireAnotherAdmin(transaction, context);
      }
      replaceRoles(transaction, context, account, roles);
    });
  },
};
