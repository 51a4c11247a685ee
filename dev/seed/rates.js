import { DAY_MS, getCaracasDate } from '@mapire/domain/time';

const RATES_NEWEST_FIRST = ['950.7704', '947.1520', '944.8311', '941.0297', '938.6645', '936.2018'];

/** Stores `usdToVes` as the rate of the Caracas date of `fetchedAt`. */
export async function seedRate(server, usdToVes, fetchedAt = Date.now()) {
  const date = getCaracasDate(fetchedAt);
  await server.db
    .doc(`rates/${date}`)
    .set({ date, usdToVes, fetchedAt: new Date(fetchedAt), source: 'provider' });
}

export async function seedRates(server) {
  await Promise.all(
    RATES_NEWEST_FIRST.map((usdToVes, ageInDays) =>
      seedRate(server, usdToVes, Date.now() - ageInDays * DAY_MS),
    ),
  );
  // Seeds of past purchases need a rate in force on their dates.
  await seedRate(server, '902.4471', Date.now() - 365 * DAY_MS);
}
