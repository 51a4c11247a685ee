import { profileSchema } from '@mapire/domain/accounts';
import { readDocument } from '@mapire/domain/documents';
import { copyNameToConversations } from './copyNameToConversations.js';
import { mergeCustomClaims } from './customClaims.js';
import { NATIONAL_ID_RATE_LIMIT, reserveNationalId } from './reserveNationalId.js';

/** Creates the caller's profile. A repeated call returns the existing one and sets its claim. */
export const createProfile = {
  access: 'account',
  schema: profileSchema,
  rateLimit: NATIONAL_ID_RATE_LIMIT,
  async handler(context) {
    const { db, caller, input, now } = context;
    const userRef = db.doc(`users/${caller.uid}`);

    await db.runTransaction(async (transaction) => {
      if ((await transaction.get(userRef)).exists) return;
      await reserveNationalId(transaction, context);
      const { phone, email } = caller.account;
      transaction.create(userRef, { ...input, phone, email, createdAt: now });
    });

    const profile = readDocument(await userRef.get());
    await mergeCustomClaims(context, caller.uid, { isIndigenous: profile.isIndigenous });
    if (caller.account.nationalIdReleasedAt) {
      await copyNameToConversations(context, profile.fullName);
    }
    return { profile };
  },
};
