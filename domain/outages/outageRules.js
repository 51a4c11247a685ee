import { getProblem } from '../reports/index.js';

// A smaller count could tell a citizen which neighbour reported.
const MIN_PUBLIC_REPORT_COUNT = 3;

/**
 * Returns the ID of the outage that `report` joins while it is open: one per parish and
 * non-urgent problem type of a basic service. Returns null for any other or an incomplete report.
 */
export function getOutageId(report) {
  const problem = getProblem(report);
  if (report.category !== 'services' || !report.parishId || !problem || problem.isUrgent) {
    return null;
  }
  return `${report.parishId}_${problem.id}`;
}

/** Returns the count that citizens may see, or null when `reportCount` is too small to show. */
export function getPublicReportCount(reportCount) {
  return reportCount >= MIN_PUBLIC_REPORT_COUNT ? reportCount : null;
}
