import { getContactKind } from '@mapire/domain/accounts';
import { getIdentityRef } from '../core/identities.js';

/** Returns the uid of the account that owns the verified `contact`, creating one when needed. */
export function findOrCreateAccount({ db, now }, contact) {
  const identityRef = getIdentityRef(db, contact);
  return db.runTransaction(async (transaction) => {
    const identity = await transaction.get(identityRef);
    if (identity.exists) return identity.get('userId');

    const accountRef = db.collection('accounts').doc();
    transaction.create(identityRef, { userId: accountRef.id });
    transaction.create(accountRef, {
      phone: null,
      email: null,
      [getContactKind(contact)]: contact,
      roles: [],
      createdAt: now,
    });
    return accountRef.id;
  });
}
