import { releaseNationalIdSchema } from '@mapire/domain/admin';
import { RefusalError } from '@mapire/domain/errors';
import { writeAuditRecord } from '../core/auditLog.js';
import { getIdentityRef } from '../core/identities.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';

/**
 * Frees a cédula that the account `userId` registered, and closes its disputes. That account keeps
 * its history and money, and must create its profile again before it can act.
 */
export const releaseNationalId = {
  access: 'admin',
  schema: releaseNationalIdSchema,
  handler(context) {
    const { db, now } = context;
    const { userId, nationalId, note } = context.input;
    const accountRef = db.doc(`accounts/${userId}`);

    return runIdempotentTransaction(context, async (transaction) => {
      const [identity, disputes] = await Promise.all([
        transaction.get(getIdentityRef(db, nationalId)),
        transaction.get(db.collection('nationalIdDisputes').where('nationalId', '==', nationalId)),
      ]);
      if (identity.get('userId') !== userId) {
        throw new RefusalError(
          'national_id_holder_changed',
          `nationalId is not reserved by userId ${userId}`,
        );
      }

      transaction.delete(identity.ref);
      transaction.delete(db.doc(`users/${userId}`));
      transaction.update(accountRef, { releasedNationalId: nationalId, nationalIdReleasedAt: now });
      disputes.forEach(({ ref }) => transaction.delete(ref));
      writeAuditRecord(transaction, context, accountRef.path, { note });
    });
  },
};
