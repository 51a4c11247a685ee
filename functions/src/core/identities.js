import { createHash } from 'node:crypto';
import { getContactKind } from '@mapire/domain/accounts';
import { readDocument } from '@mapire/domain/documents';

/**
 * Returns the document that reserves a parsed phone number, e-mail address or cédula for one
 * account. It holds `{ userId }`. The ID is a hash because an e-mail address is not a valid ID.
 */
export function getIdentityRef(db, identifier) {
  return db.doc(`identities/${createHash('sha256').update(identifier).digest('hex')}`);
}

/** Returns the account that has reserved `identifier`, or null. */
export async function findAccountByIdentifier(transaction, { db }, identifier) {
  const identity = await transaction.get(getIdentityRef(db, identifier));
  if (!identity.exists) return null;
  return readDocument(await transaction.get(db.doc(`accounts/${identity.get('userId')}`)));
}

/** Creates the account of an unreserved `contact`, and returns its uid. */
export function createAccount(transaction, { db, now }, contact, roles = []) {
  const accountRef = db.collection('accounts').doc();
  transaction.create(getIdentityRef(db, contact), { userId: accountRef.id });
  transaction.create(accountRef, {
    phone: null,
    email: null,
    [getContactKind(contact)]: contact,
    roles,
    createdAt: now,
  });
  return accountRef.id;
}
