import { STATES } from '@mapire/domain/areas';
import { readDocument } from '@mapire/domain/documents';
import { REPORT_CATEGORIES, reportStatisticsSchema } from '@mapire/domain/reports';
import { DAY_MS, getCaracasDate } from '@mapire/domain/time';
import { getDailyCountsRef } from '../counts/dailyCounts.js';

function sumDays(days, getValue) {
  return days.reduce((total, day) => total + getValue(day), 0);
}

/** Returns null when no report of `days` has the duration `field` yet. */
function averageDurations(days, field) {
  const count = sumDays(days, (day) => day[field].count);
  return count === 0 ? null : sumDays(days, (day) => day[field].totalMs) / count;
}

function summarizeDays(days) {
  return {
    reportCount: sumDays(days, (day) => day.reportCount),
    averageFirstResponseMs: averageDurations(days, 'firstResponses'),
    averageResolutionMs: averageDurations(days, 'resolutions'),
  };
}

// A day counted before a category was added has no entry for it.
function sumGroups(days, field, groups) {
  return groups.map(({ id }) => ({ id, reportCount: sumDays(days, (day) => day[field][id] ?? 0) }));
}

/**
 * Returns the dashboard's figures for the reports filed in the last `dayCount` Caracas days, today
 * included. It reads one document per day, which `recountReports` keeps.
 */
export const getReportStatistics = {
  access: 'operator',
  schema: reportStatisticsSchema,
  async handler(context) {
    const { db, input, now } = context;
    const dates = Array.from({ length: input.dayCount }, (_, ageDays) =>
      getCaracasDate(now.getTime() - ageDays * DAY_MS),
    ).reverse();
    const snapshots = await db.getAll(...dates.map((date) => getDailyCountsRef(context, date)));
    const days = snapshots.map(readDocument).filter(Boolean);

    return {
      ...summarizeDays(days),
      days: dates.map((date) => ({ date, ...summarizeDays(days.filter(({ id }) => id === date)) })),
      categories: sumGroups(days, 'countsByCategory', REPORT_CATEGORIES),
      states: sumGroups(days, 'countsByStateId', STATES),
      resolvedCount: sumDays(days, (day) => day.resolutions.count),
      fixedCount: sumDays(days, (day) => day.fixedCount),
      notFixedCount: sumDays(days, (day) => day.notFixedCount),
    };
  },
};
