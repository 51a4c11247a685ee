import { RefusalError } from '@mapire/domain/errors';
import { HOUR_MS } from '@mapire/domain/time';
import { getIdentityRef } from '../core/identities.js';

/** A refusal reveals that a cédula is registered, so attempts are few. */
export const NATIONAL_ID_RATE_LIMIT = { maxCount: 10, windowMs: HOUR_MS };

/** Reserves `input.nationalId` for the caller. Call it after the transaction's other reads. */
export async function reserveNationalId(transaction, { db, caller, input }) {
  const identityRef = getIdentityRef(db, input.nationalId);
  if ((await transaction.get(identityRef)).exists) {
    throw new RefusalError('national_id_in_use', 'nationalId belongs to another account');
  }
  transaction.create(identityRef, { userId: caller.uid });
  transaction.delete(db.doc(`nationalIdDisputes/${caller.uid}`));
}
