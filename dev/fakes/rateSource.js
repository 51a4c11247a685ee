import { getCaracasDate } from '@mapire/domain/time';

/** A RateSource that publishes the same rate every day. */
export function createFakeRateSource() {
  return { fetchRate: async () => ({ date: getCaracasDate(Date.now()), usdToVes: '950.7704' }) };
}
