import { collection, count, doc, documentId, orderBy, query, sum, where } from 'firebase/firestore';
import { fetchReportPages } from './reports.js';

// An ended outage keeps its document, with a peopleCount of 0.
function buildActiveOutagesQuery(db, filters) {
  const filterConstraints = Object.entries(filters)
    .filter(([, value]) => value)
    .map(([field, value]) => where(field, '==', value));
  return query(
    collection(db, 'outages'),
    ...filterConstraints,
    where('peopleCount', '>', 0),
    orderBy('peopleCount', 'desc'),
  );
}

/** The most people affected first. `filters` can hold `subcategory` and `stateId`. */
export function defineOutageListQuery(filters) {
  return {
    queryKey: ['outages', 'list', filters],
    buildSource: (db) => query(buildActiveOutagesQuery(db, filters), orderBy(documentId(), 'desc')),
    getCursor: ({ peopleCount, id }) => [peopleCount, id],
  };
}

export function defineOutageTotals(filters) {
  return {
    queryKey: ['outages', 'totals', filters],
    buildSource: (db) => buildActiveOutagesQuery(db, filters),
    aggregateFields: {
      outageCount: count(),
      peopleCount: sum('peopleCount'),
      reportCount: sum('reportCount'),
    },
  };
}

export function defineOutageQuery(outageId) {
  return {
    queryKey: ['outages', 'detail', outageId],
    buildSource: (db) => doc(db, 'outages', outageId),
  };
}

export function defineOutageNoticeQuery(outageId) {
  return {
    queryKey: ['outages', 'notice', outageId],
    buildSource: (db) => doc(db, 'outageNotices', outageId),
  };
}

export async function fetchOutageReports(backend, outageId) {
  const pages = await fetchReportPages(backend, 'listOutageReports', { outageId });
  return pages.flatMap(({ reports }) => reports);
}
