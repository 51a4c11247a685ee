import { MAX_RATE_LEAD_DAYS } from '@mapire/domain/rates';
import { collection, limit, orderBy, query } from 'firebase/firestore';

/** Includes the rates of coming days, so that a saved result stays right past midnight. */
export const LATEST_RATES_QUERY = {
  queryKey: ['rates', 'latest'],
  isEssential: true,
  buildSource: (db) =>
    query(collection(db, 'rates'), orderBy('date', 'desc'), limit(MAX_RATE_LEAD_DAYS + 1)),
};
