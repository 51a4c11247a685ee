import { recountDay } from './dailyCounts.js';
import { recountOutage } from './outageCounts.js';

// More than a national blackout adds in one minute. The next run takes any others.
const MAX_REQUEST_COUNT = 20_000;

function listDistinctValues(requests, field) {
  return [...new Set(requests.map((request) => request.get(field)))].filter(Boolean);
}

/**
 * Recounts each day and outage whose reports changed, once per run. A request is deleted only
 * after its recount, so a failed run loses nothing.
 */
export const recountReports = {
  schedule: 'every 1 minutes',
  async handler(context) {
    const { db } = context;
    const requests = (await db.collection('recountRequests').limit(MAX_REQUEST_COUNT).get()).docs;

    await Promise.all([
      ...listDistinctValues(requests, 'date').map((date) => recountDay(context, date)),
      ...listDistinctValues(requests, 'outageId').map((id) => recountOutage(context, id)),
    ]);

    const writer = db.bulkWriter();
    await Promise.all([...requests.map(({ ref }) => writer.delete(ref)), writer.close()]);
  },
};
