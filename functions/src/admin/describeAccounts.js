import { getSuspension, isAccountDeleted } from '@mapire/domain/accounts';
import { readDocument } from '@mapire/domain/documents';
import { idSchema } from '@mapire/domain/schemas';
import { z } from 'zod';

const MAX_ACCOUNT_COUNT = 50;

/**
 * Returns what an admin may see of an account, or null when it has been deleted. It holds no
 * cédula, and a contact only for current and former staff.
 */
async function fetchAccountSummary({ db }, userId) {
  const snapshots = await db.getAll(db.doc(`accounts/${userId}`), db.doc(`users/${userId}`));
  const [account, profile] = snapshots.map(readDocument);
  if (isAccountDeleted(account)) return null;

  const hasBeenStaff = account.roles.length > 0 || Boolean(account.rolesUpdatedAt);
  return {
    id: userId,
    fullName: profile?.fullName ?? null,
    staffContact: hasBeenStaff ? (account.email ?? account.phone) : null,
    suspension: getSuspension(account),
    createdAt: account.createdAt,
  };
}

/** Returns the summary of each account by uid, so that a page can name the people in its rows. */
export const describeAccounts = {
  access: 'admin',
  schema: z.object({ userIds: z.array(idSchema).max(MAX_ACCOUNT_COUNT) }),
  async handler(context) {
    const entries = context.input.userIds.map(async (userId) => [
      userId,
      await fetchAccountSummary(context, userId),
    ]);
    return Object.fromEntries(await Promise.all(entries));
  },
};
