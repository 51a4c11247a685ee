import { addStaffMemberSchema } from '@mapire/domain/admin';
import { RefusalError } from '@mapire/domain/errors';
import { findAccountByIdentifier } from '../core/identities.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { createStaffAccount, replaceRoles } from './staffRoles.js';

/** Gives roles to whoever signs in with `phoneOrEmail`, whether or not they have done so before. */
export const addStaffMember = {
  access: 'admin',
  schema: addStaffMemberSchema,
  handler(context) {
    const { phoneOrEmail, roles } = context.input;
    return runIdempotentTransaction(context, async (transaction) => {
      const account = await findAccountByIdentifier(transaction, context, phoneOrEmail);
      if (account?.roles.length > 0) {
        throw new RefusalError('staff_member_exists', `account ${account.id} already has roles`);
      }
      if (account) replaceRoles(transaction, context, account, roles);
      else createStaffAccount(transaction, context, phoneOrEmail, roles);
    });
  },
};
