import { STATES } from '@mapire/domain/areas';
import { REPORT_CATEGORIES } from '@mapire/domain/reports';
import { DAY_MS, getCaracasDayStart } from '@mapire/domain/time';
import { AggregateField } from 'firebase-admin/firestore';
import { storeCounts } from './storeCounts.js';

/** `date` is a Caracas day, as YYYY-MM-DD. A day without reports has no document. */
export function getDailyCountsRef({ db }, date) {
  return db.doc(`dailyReportCounts/${date}`);
}

// A draft has no createdAt, so no day holds one.
function buildDayQuery({ db }, date) {
  const startMs = getCaracasDayStart(date);
  return db
    .collection('reports')
    .where('createdAt', '>=', new Date(startMs))
    .where('createdAt', '<', new Date(startMs + DAY_MS));
}

async function aggregateReports(transaction, query) {
  async function countMatches(field, value) {
    return (await transaction.get(query.where(field, '==', value).count())).data().count;
  }

  async function countGroups(field, groups) {
    const entries = groups.map(async ({ id }) => [id, await countMatches(field, id)]);
    return Object.fromEntries(await Promise.all(entries));
  }

  // Unlike an average, a sum and its count can be added up over several days.
  async function sumDurations(field) {
    const totalsQuery = query
      .where(field, '!=', null)
      .aggregate({ count: AggregateField.count(), totalMs: AggregateField.sum(field) });
    return (await transaction.get(totalsQuery)).data();
  }

  const [total, categories, states, firstResponses, resolutions, fixedCount, notFixedCount] =
    await Promise.all([
      transaction.get(query.count()),
      countGroups('category', REPORT_CATEGORIES),
      countGroups('stateId', STATES),
      sumDurations('firstResponseMs'),
      sumDurations('resolutionMs'),
      countMatches('isFixed', true),
      countMatches('isFixed', false),
    ]);

  return {
    countedAt: total.readTime,
    counts: {
      reportCount: total.data().count,
      countsByCategory: categories,
      countsByStateId: states,
      firstResponses,
      resolutions,
      fixedCount,
      notFixedCount,
    },
  };
}

/** Stores the dashboard's figures for the reports filed on `date`. It downloads no report. */
export async function recountDay(context, date) {
  const { db } = context;
  // A read-only transaction sees one consistent state and takes no locks.
  const { counts, countedAt } = await db.runTransaction(
    (transaction) => aggregateReports(transaction, buildDayQuery(context, date)),
    { readOnly: true },
  );
  await db.runTransaction((transaction) =>
    storeCounts(transaction, getDailyCountsRef(context, date), counts, countedAt),
  );
}
