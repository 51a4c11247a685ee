export function getOutageNoticeRef({ db }, outageId) {
  return db.doc(`outageNotices/${outageId}`);
}

/** The open reports of an outage, in no order. */
export function buildOutageReportsQuery({ db }, outageId) {
  return db.collection('reports').where('isOpen', '==', true).where('outageId', '==', outageId);
}

export function buildOldestReportsQuery(context, outageId, maxCount) {
  return buildOutageReportsQuery(context, outageId).orderBy('createdAt').limit(maxCount);
}
