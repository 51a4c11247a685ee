import { getCaracasDate } from '@mapire/domain/time';
import { OPERATOR_NAMES } from '@mapire/domain/topups';
import { collection, doc, documentId, limit, orderBy, query, where } from 'firebase/firestore';

export const RATE_HISTORY_QUERY = {
  queryKey: ['rates', 'history'],
  pageSize: 10,
  buildSource: (db) => query(collection(db, 'rates'), orderBy('date', 'desc')),
  getCursor: ({ date }) => [date],
};

export function defineRateQuery(isoDate) {
  return { queryKey: ['rates', 'detail', isoDate], buildSource: (db) => doc(db, 'rates', isoDate) };
}

/** Lists the rate in force at `now` and the one that was in force before it, where they exist. */
export function defineRatesInForceQuery(now) {
  const isoDate = getCaracasDate(now);
  return {
    queryKey: ['rates', 'inForce', isoDate],
    buildSource: (db) =>
      query(RATE_HISTORY_QUERY.buildSource(db), where('date', '<=', isoDate), limit(2)),
  };
}

export const BILLERS_QUERY = {
  queryKey: ['billers'],
  buildSource: (db) => query(collection(db, 'billers'), orderBy('sortName'), orderBy(documentId())),
  getCursor: ({ sortName, id }) => [sortName, id],
};

export const TOPUP_OPERATORS_QUERY = {
  queryKey: ['topupOperators'],
  buildSource: (db) =>
    query(collection(db, 'topupOperators'), limit(Object.keys(OPERATOR_NAMES).length)),
};
