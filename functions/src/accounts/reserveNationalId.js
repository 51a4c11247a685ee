import { RefusalError } from '@mapire/domain/errors';
import { DAY_MS, HOUR_MS } from '@mapire/domain/time';
import { getIdentityRef } from '../core/identities.js';

/** A refusal reveals that a cédula is registered, so attempts are few. */
export const NATIONAL_ID_RATE_LIMIT = { maxCount: 10, windowMs: HOUR_MS };

const RELEASE_LOCKOUT_MS = 30 * DAY_MS;

// The former holder sees the profile form at once, long before the claimant hears of the release.
function requireNoRecentRelease({ caller, input, now }) {
  const { releasedNationalId, nationalIdReleasedAt } = caller.account;
  if (
    input.nationalId === releasedNationalId &&
    now.getTime() < nationalIdReleasedAt + RELEASE_LOCKOUT_MS
  ) {
    throw new RefusalError('national_id_released', `nationalId was released from ${caller.uid}`);
  }
}

/** Reserves `input.nationalId` for the caller. Call it after the transaction's other reads. */
export async function reserveNationalId(transaction, context) {
  const { db, caller, input } = context;
  requireNoRecentRelease(context);
  const identityRef = getIdentityRef(db, input.nationalId);
  if ((await transaction.get(identityRef)).exists) {
    throw new RefusalError('national_id_in_use', 'nationalId belongs to another account');
  }
  transaction.create(identityRef, { userId: caller.uid });
  transaction.delete(db.doc(`nationalIdDisputes/${caller.uid}`));
}
