/** Returns the deep link of the report's screen in the app. */
export function buildReportLink(reportId) {
  return `/reports/${reportId}`;
}
