import { listPublishableDates, rateSchema } from '@mapire/domain/rates';
import { refuseLargeRateChange } from './refuseLargeRateChange.js';

/**
 * Stores the RateSource's latest rate, unless staff entered that day's by hand. An invalid rate or
 * a move of more than 10% fails the job and changes nothing.
 */
export const fetchExchangeRate = {
  schedule: 'every 60 minutes',
  async handler(context) {
    const { db, providers, now } = context;
    if (!providers.rateSource) return;

    const rate = rateSchema.parse(await providers.rateSource.fetchRate());
    const lastDate = listPublishableDates(now).at(-1);
    if (rate.date > lastDate) throw new RangeError(`date ${rate.date} is after ${lastDate}`);

    const rateRef = db.doc(`rates/${rate.date}`);
    await db.runTransaction(async (transaction) => {
      const storedRate = await transaction.get(rateRef);
      if (storedRate.get('source') === 'staff') return;
      await refuseLargeRateChange(context, rate);
      transaction.set(rateRef, { ...rate, source: 'provider', fetchedAt: now });
    });
  },
};
