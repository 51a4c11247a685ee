import { RefusalError } from '@mapire/domain/errors';
import { listPublishableDates, saveExchangeRateSchema } from '@mapire/domain/rates';
import { writeAuditRecord } from '../core/auditLog.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { refuseLargeRateChange } from './refuseLargeRateChange.js';

/** Publishes or corrects the rate of today or a coming day. */
export const saveExchangeRate = {
  access: 'catalogue_admin',
  schema: saveExchangeRateSchema,
  handler(context) {
    const { db, input, now } = context;
    const { date, usdToVes, isLargeChangeConfirmed } = input;

    return runIdempotentTransaction(context, async (transaction) => {
      if (!listPublishableDates(now).includes(date)) {
        throw new RefusalError('rate_date_invalid', `date ${date} is past or too far ahead`);
      }
      if (!isLargeChangeConfirmed) await refuseLargeRateChange(context, input);

      const rateRef = db.doc(`rates/${date}`);
      transaction.set(rateRef, { date, usdToVes, source: 'staff', fetchedAt: now });
      writeAuditRecord(transaction, context, rateRef.path, { usdToVes });
    });
  },
};
