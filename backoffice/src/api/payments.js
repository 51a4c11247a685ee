import { OPERATOR_NAMES } from '@mapire/domain/topups';
import { collection, documentId, limit, orderBy, query, where } from 'firebase/firestore';

export const RATE_HISTORY_QUERY = {
  queryKey: ['rates', 'history'],
  pageSize: 10,
  buildSource: (db) => query(collection(db, 'rates'), orderBy('date', 'desc')),
  getCursor: ({ date }) => [date],
};

/** Its one result, if any, is the rate in force on `isoDate`. */
export function defineRateInForceQuery(isoDate) {
  return {
    queryKey: ['rates', 'inForce', isoDate],
    buildSource: (db) =>
      query(RATE_HISTORY_QUERY.buildSource(db), where('date', '<=', isoDate), limit(1)),
  };
}

export const BILLERS_QUERY = {
  queryKey: ['billers'],
  buildSource: (db) => query(collection(db, 'billers'), orderBy('name'), orderBy(documentId())),
  getCursor: ({ name, id }) => [name, id],
};

export const TOPUP_OPERATORS_QUERY = {
  queryKey: ['topupOperators'],
  buildSource: (db) =>
    query(collection(db, 'topupOperators'), limit(Object.keys(OPERATOR_NAMES).length)),
};
