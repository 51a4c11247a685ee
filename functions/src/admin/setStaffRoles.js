import { setStaffRolesSchema } from '@mapire/domain/admin';
import { RefusalError } from '@mapire/domain/errors';
import { isLastAdmin } from '../core/isLastAdmin.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { getManagedAccount } from './getManagedAccount.js';
import { replaceRoles } from './staffRoles.js';

/** Replaces an account's roles. Callables and rules read them on every request. */
export const setStaffRoles = {
  access: 'admin',
  schema: setStaffRolesSchema,
  handler(context) {
    const { roles } = context.input;
    return runIdempotentTransaction(context, async (transaction) => {
      const { account } = await getManagedAccount(transaction, context);
      if (!roles.includes('admin') && (await isLastAdmin(transaction, context, account))) {
        throw new RefusalError('last_admin', `account ${account.id} is the only admin`);
      }
      replaceRoles(transaction, context, account, roles);
    });
  },
};
