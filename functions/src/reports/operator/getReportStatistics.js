import { STATES } from '@mapire/domain/areas';
import { REPORT_CATEGORIES, reportStatisticsSchema } from '@mapire/domain/reports';
import { DAY_MS, getCaracasDate, getCaracasDayStart } from '@mapire/domain/time';
import { AggregateField } from 'firebase-admin/firestore';

// A draft has no createdAt, so no period holds one.
function buildPeriodQuery({ db }, startMs, dayCount) {
  return db
    .collection('reports')
    .where('createdAt', '>=', new Date(startMs))
    .where('createdAt', '<', new Date(startMs + dayCount * DAY_MS));
}

// An average skips the reports whose value is still null, and is null when all are.
async function fetchTotals(query) {
  const snapshot = await query
    .aggregate({
      reportCount: AggregateField.count(),
      averageFirstResponseMs: AggregateField.average('firstResponseMs'),
      averageResolutionMs: AggregateField.average('resolutionMs'),
    })
    .get();
  return snapshot.data();
}

async function countReports(query, field, value) {
  return (await query.where(field, '==', value).count().get()).data().count;
}

function countReportsPerGroup(query, field, groups) {
  return Promise.all(
    groups.map(async ({ id }) => ({ id, reportCount: await countReports(query, field, id) })),
  );
}

/**
 * Returns the dashboard's figures for the reports filed in the last `dayCount` Caracas days, today
 * included. Every figure is an aggregation query: no report is downloaded.
 */
export const getReportStatistics = {
  access: 'operator',
  schema: reportStatisticsSchema,
  async handler(context) {
    const { dayCount } = context.input;
    const startMs = getCaracasDayStart(getCaracasDate(context.now)) - (dayCount - 1) * DAY_MS;
    const periodQuery = buildPeriodQuery(context, startMs, dayCount);

    async function fetchDay(dayIndex) {
      const dayStartMs = startMs + dayIndex * DAY_MS;
      const dayTotals = await fetchTotals(buildPeriodQuery(context, dayStartMs, 1));
      return { date: getCaracasDate(dayStartMs), ...dayTotals };
    }

    const [totals, days, categories, states, resolvedCount, fixedCount, notFixedCount] =
      await Promise.all([
        fetchTotals(periodQuery),
        Promise.all(Array.from({ length: dayCount }, (_, dayIndex) => fetchDay(dayIndex))),
        countReportsPerGroup(periodQuery, 'category', REPORT_CATEGORIES),
        countReportsPerGroup(periodQuery, 'stateId', STATES),
        countReports(periodQuery, 'status', 'resolved'),
        countReports(periodQuery, 'isFixed', true),
        countReports(periodQuery, 'isFixed', false),
      ]);
    return { ...totals, days, categories, states, resolvedCount, fixedCount, notFixedCount };
  },
};
