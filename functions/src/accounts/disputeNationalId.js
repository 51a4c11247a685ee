import { nationalIdDisputeSchema } from '@mapire/domain/accounts';
import { DAY_MS } from '@mapire/domain/time';

/** Asks the admins to release a cédula that another account holds. One dispute per account. */
export const disputeNationalId = {
  access: 'account',
  schema: nationalIdDisputeSchema,
  rateLimit: { maxCount: 5, windowMs: DAY_MS },
  async handler({ db, caller, input, now }) {
    await db.doc(`nationalIdDisputes/${caller.uid}`).set({
      ...input,
      userId: caller.uid,
      contact: caller.account.phone ?? caller.account.email,
      createdAt: now,
    });
  },
};
