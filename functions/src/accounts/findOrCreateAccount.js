import { createAccount, findAccountByIdentifier } from '../core/identities.js';

/** Returns the uid of the account that owns the verified `contact`, creating one when needed. */
export function findOrCreateAccount(context, contact) {
  return context.db.runTransaction(async (transaction) => {
    const account = await findAccountByIdentifier(transaction, context, contact);
    return account?.id ?? createAccount(transaction, context, contact);
  });
}
