import { AggregateField } from 'firebase-admin/firestore';
import {
  buildOldestReportQuery,
  buildOutageReportsQuery,
  countOutageReports,
  getOutageNoticeRef,
  getOutageRef,
} from '../outages/outageDocuments.js';
import { storeCounts } from './storeCounts.js';

function describeOutage({ category, subcategory, problemType, stateId, parishId, createdAt }) {
  return { category, subcategory, problemType, stateId, parishId, startedAt: createdAt };
}

/** Stores the totals by which the back office sorts outages. An ended outage loses its notice. */
export async function recountOutage(context, outageId) {
  const { db } = context;
  const totalsQuery = buildOutageReportsQuery(context, outageId).aggregate({
    reportCount: AggregateField.count(),
    peopleCount: AggregateField.sum('peopleCount'),
  });
  // A read-only transaction sees one consistent state and takes no locks.
  const [totals, oldestReports] = await db.runTransaction(
    (transaction) =>
      Promise.all([
        transaction.get(totalsQuery),
        transaction.get(buildOldestReportQuery(context, outageId)),
      ]),
    { readOnly: true },
  );
  const oldestReport = oldestReports.docs[0]?.data();
  const counts = { ...(oldestReport && describeOutage(oldestReport)), ...totals.data() };

  await db.runTransaction(async (transaction) => {
    const outageRef = getOutageRef(context, outageId);
    const isStored = await storeCounts(transaction, outageRef, counts, totals.readTime);
    if (isStored && !oldestReport) transaction.delete(getOutageNoticeRef(context, outageId));
  });
}

/**
 * Shows an operator's change at once, except in an outage too large to count within a call, which
 * waits for `recountReports`. `outageIds` can repeat an ID, and can hold null.
 */
export async function recountSmallOutages(context, outageIds) {
  const distinctIds = [...new Set(outageIds)].filter(Boolean);
  await Promise.all(
    distinctIds.map(async (outageId) => {
      const { isCapped } = await countOutageReports(context, outageId);
      if (!isCapped) await recountOutage(context, outageId);
    }),
  );
}
