import { readDocuments } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { getCaracasDate } from '@mapire/domain/time';

/** Returns the rate in force on the Caracas date `isoDate`, or null. */
export async function findRateOn({ db }, isoDate) {
  const query = db.collection('rates').where('date', '<=', isoDate).orderBy('date', 'desc');
  return readDocuments(await query.limit(1).get())[0] ?? null;
}

/**
 * Returns today's `usdToVes`, or refuses. It takes no lock, so that payments do not contend on the
 * rate's document. Call it inside `runIdempotentTransaction`, so that a replay is never refused.
 */
export async function requireCurrentRate(context) {
  const today = getCaracasDate(context.now);
  const rate = await findRateOn(context, today);
  if (!rate) throw new RefusalError('rate_unavailable', `no rate has a date up to ${today}`);
  return rate.usdToVes;
}
