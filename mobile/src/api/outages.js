import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { callFunction } from './backend';

const MAX_PARISH_NOTICE_COUNT = 3;

export const OUTAGE_SUMMARIES_QUERY_KEY = ['outages', 'summary'];

export function fetchOutageSummary(backend, outageId) {
  return callFunction(backend, 'getOutageSummary', { outageId });
}

/** Newest notice first. */
export function defineParishNoticesQuery(parishId) {
  return {
    queryKey: ['outages', 'notices', parishId],
    buildSource: (db) =>
      query(
        collection(db, 'outageNotices'),
        where('parishId', '==', parishId),
        orderBy('publishedAt', 'desc'),
        limit(MAX_PARISH_NOTICE_COUNT),
      ),
  };
}
