import { getContactKind, verifyOtpSchema } from '@mapire/domain/accounts';
import { RefusalError } from '@mapire/domain/errors';
import { findAccountByIdentifier, getIdentityRef } from '../core/identities.js';
import { markAccountDeleted } from './deletion/markAccountDeleted.js';
import { consumeOtpChallenge } from './otpChallenges.js';

// Signing in with a second contact by mistake leaves an account that never had a profile.
async function isUnusedAccount(transaction, { db }, account) {
  if (account.roles.length > 0 || account.rolesUpdatedAt || account.nationalIdReleasedAt) {
    return false;
  }
  return !(await transaction.get(db.doc(`users/${account.id}`))).exists;
}

/**
 * Verifies a code from `requestOtp` and makes its phone number or e-mail address the caller's.
 * The previous contact of that kind no longer signs in to the account.
 */
export const addContact = {
  access: 'citizen',
  schema: verifyOtpSchema,
  async handler(context) {
    const { db, caller, input } = context;
    const contact = input.phoneOrEmail;
    const contactKind = getContactKind(contact);
    const changes = { [contactKind]: contact };
    const accountRef = db.doc(`accounts/${caller.uid}`);
    await consumeOtpChallenge(context, input);

    await db.runTransaction(async (transaction) => {
      const [account, holder] = await Promise.all([
        transaction.get(accountRef),
        findAccountByIdentifier(transaction, context, contact),
      ]);
      if (holder?.id === caller.uid) return;
      if (holder && !(await isUnusedAccount(transaction, context, holder))) {
        throw new RefusalError('contact_in_use', 'phoneOrEmail belongs to another account');
      }

      if (holder) markAccountDeleted(transaction, context, holder.id);
      const previousContact = account.get(contactKind);
      if (previousContact) transaction.delete(getIdentityRef(db, previousContact));
      transaction.set(getIdentityRef(db, contact), { userId: caller.uid });
      transaction.update(accountRef, changes);
      transaction.update(db.doc(`users/${caller.uid}`), changes);
    });
    return { profile: { ...caller.profile, ...changes } };
  },
};
