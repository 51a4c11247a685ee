import { isAccountDeleted } from '@mapire/domain/accounts';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';

/** Reads the account `input.userId`, and returns `{ account, accountRef }`. */
export async function getManagedAccount(transaction, { db, input }) {
  const accountRef = db.doc(`accounts/${input.userId}`);
  const account = readDocument(await transaction.get(accountRef));
  if (isAccountDeleted(account)) {
    throw new RefusalError('account_not_found', `userId ${input.userId} has no account`);
  }
  return { account, accountRef };
}
