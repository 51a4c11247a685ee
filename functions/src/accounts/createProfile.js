import { profileSchema } from '@mapire/domain/accounts';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { HOUR_MS } from '@mapire/domain/time';
import { getIdentityRef } from '../core/identities.js';
import { mergeCustomClaims } from './customClaims.js';

/** Creates the caller's profile. A repeated call returns the existing one and sets its claim. */
export const createProfile = {
  access: 'account',
  schema: profileSchema,
  // A refusal reveals that a cédula is registered, so attempts are few.
  rateLimit: { maxCount: 10, windowMs: HOUR_MS },
  async handler(context) {
    const { db, caller, input, now } = context;
    const userRef = db.doc(`users/${caller.uid}`);
    const identityRef = getIdentityRef(db, input.nationalId);

    await db.runTransaction(async (transaction) => {
      const [user, identity] = await transaction.getAll(userRef, identityRef);
      if (user.exists) return;
      if (identity.exists) {
        throw new RefusalError('national_id_in_use', 'nationalId belongs to another account');
      }
      const { phone, email } = caller.account;
      transaction.create(identityRef, { userId: caller.uid });
      transaction.create(userRef, { ...input, phone, email, createdAt: now });
    });

    const profile = readDocument(await userRef.get());
    await mergeCustomClaims(context, caller.uid, { isIndigenous: profile.isIndigenous });
    return { profile };
  },
};
