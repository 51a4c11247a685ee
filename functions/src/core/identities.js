import { createHash } from 'node:crypto';

/**
 * Returns the document that reserves a parsed phone number, e-mail address or cédula for one
 * account. It holds `{ userId }`. The ID is a hash because an e-mail address is not a valid ID.
 */
export function getIdentityRef(db, identifier) {
  return db.doc(`identities/${createHash('sha256').update(identifier).digest('hex')}`);
}
