import { AggregateField } from 'firebase-admin/firestore';
import {
  buildOldestReportsQuery,
  buildOutageReportsQuery,
  getOutageNoticeRef,
} from './outageDocuments.js';

/**
 * Asks `recountOutages` to count the outage again. Each request is a new document, so the reports
 * of one blackout never contend.
 */
export function requestOutageRecount(transaction, { db }, outageId) {
  transaction.create(db.collection('outageRecountRequests').doc(), { outageId });
}

// A read-only transaction sees one consistent state and takes no locks.
function readOutageReports(context, outageId) {
  const totalsQuery = buildOutageReportsQuery(context, outageId).aggregate({
    reportCount: AggregateField.count(),
    peopleCount: AggregateField.sum('peopleCount'),
  });
  return context.db.runTransaction(
    (transaction) =>
      Promise.all([
        transaction.get(totalsQuery),
        transaction.get(buildOldestReportsQuery(context, outageId, 1)),
      ]),
    { readOnly: true },
  );
}

function describeOutage({ category, subcategory, problemType, stateId, parishId, createdAt }) {
  return { category, subcategory, problemType, stateId, parishId, startedAt: createdAt };
}

/** Stores the totals by which the back office sorts outages. An ended outage loses its notice. */
async function recountOutage(context, outageId) {
  const { db } = context;
  const outageRef = db.doc(`outages/${outageId}`);
  const [totals, oldestReports] = await readOutageReports(context, outageId);
  const oldestReport = oldestReports.docs[0]?.data();

  await db.runTransaction(async (transaction) => {
    const hasNewerCount = (await transaction.get(outageRef)).get('countedAt') > totals.readTime;
    if (hasNewerCount) return;

    transaction.set(outageRef, {
      ...(oldestReport && describeOutage(oldestReport)),
      ...totals.data(),
      countedAt: totals.readTime,
    });
    if (!oldestReport) transaction.delete(getOutageNoticeRef(context, outageId));
  });
}

/** `outageIds` can repeat an ID, and can hold the null of a report that is in no outage. */
export async function recountOutagesById(context, outageIds) {
  const distinctIds = [...new Set(outageIds)].filter(Boolean);
  await Promise.all(distinctIds.map((outageId) => recountOutage(context, outageId)));
}
