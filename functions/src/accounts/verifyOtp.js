import { getSuspension, verifyOtpSchema } from '@mapire/domain/accounts';
import { readDocument } from '@mapire/domain/documents';
import { mergeCustomClaims } from './customClaims.js';
import { findOrCreateAccount } from './findOrCreateAccount.js';
import { consumeOtpChallenge } from './otpChallenges.js';

/** Exchanges a code for a custom token. `profile` is null until `createProfile` has run. */
export const verifyOtp = {
  access: 'public',
  schema: verifyOtpSchema,
  async handler(context) {
    const { auth, db, input } = context;
    await consumeOtpChallenge(context, input);

    const userId = await findOrCreateAccount(context, input.phoneOrEmail);
    const [token, account, profile] = await Promise.all([
      auth.createCustomToken(userId),
      db.doc(`accounts/${userId}`).get().then(readDocument),
      db.doc(`users/${userId}`).get().then(readDocument),
    ]);
    // Repairs the claim of a createProfile call that stopped after its transaction.
    if (profile) await mergeCustomClaims(context, userId, { isIndigenous: profile.isIndigenous });
    return { token, profile, suspension: getSuspension(account) };
  },
};
