import { indigenousProfileSchema } from '@mapire/domain/accounts';
import { HOUR_MS } from '@mapire/domain/time';
import { mergeCustomClaims } from './customClaims.js';

/** Adds, edits or removes the caller's indigenous profile. */
export const updateIndigenousProfile = {
  access: 'citizen',
  schema: indigenousProfileSchema,
  rateLimit: { maxCount: 20, windowMs: HOUR_MS },
  async handler(context) {
    const { db, caller, input } = context;
    // Each phone refreshes its token when the profile changes, so the claim must be set first.
    await mergeCustomClaims(context, caller.uid, { isIndigenous: input.isIndigenous });
    await db.doc(`users/${caller.uid}`).update(input);
    return { profile: { ...caller.profile, ...input } };
  },
};
