import { MAX_AGGREGATED_COUNT } from '@mapire/domain/documents';

export function getOutageRef({ db }, outageId) {
  return db.doc(`outages/${outageId}`);
}

export function getOutageNoticeRef({ db }, outageId) {
  return db.doc(`outageNotices/${outageId}`);
}

/** The open reports of an outage, in no order. */
export function buildOutageReportsQuery({ db }, outageId) {
  return db.collection('reports').where('isOpen', '==', true).where('outageId', '==', outageId);
}

export function buildOldestReportQuery(context, outageId) {
  return buildOutageReportsQuery(context, outageId).orderBy('createdAt').limit(1);
}

/** Counts the open reports of an outage in one read. When `isCapped`, there can be more. */
export async function countOutageReports(context, outageId) {
  const query = buildOutageReportsQuery(context, outageId).limit(MAX_AGGREGATED_COUNT);
  const { count } = (await query.count().get()).data();
  return { count, isCapped: count === MAX_AGGREGATED_COUNT };
}
