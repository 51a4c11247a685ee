import { personalDataSchema } from '@mapire/domain/accounts';
import { getIdentityRef } from '../core/identities.js';
import { copyNameToConversations } from './copyNameToConversations.js';
import { NATIONAL_ID_RATE_LIMIT, reserveNationalId } from './reserveNationalId.js';

/** Replaces the caller's name, cédula and state. A corrected cédula frees the previous one. */
export const updatePersonalData = {
  access: 'citizen',
  schema: personalDataSchema,
  rateLimit: NATIONAL_ID_RATE_LIMIT,
  async handler(context) {
    const { db, caller, input } = context;
    const userRef = db.doc(`users/${caller.uid}`);

    await db.runTransaction(async (transaction) => {
      const previousNationalId = (await transaction.get(userRef)).get('nationalId');
      if (previousNationalId !== input.nationalId) {
        await reserveNationalId(transaction, context);
        transaction.delete(getIdentityRef(db, previousNationalId));
      }
      transaction.update(userRef, input);
    });
    await copyNameToConversations(context, input.fullName);
    return { profile: { ...caller.profile, ...input } };
  },
};
