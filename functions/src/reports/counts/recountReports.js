import { recountDay } from './dailyCounts.js';
import { recountOutage } from './outageCounts.js';

// More than a national blackout adds in one minute. The next run takes any others.
const MAX_REQUEST_COUNT = 20_000;
// A blackout changes over a thousand outages. Unbounded, each would hold its own open transaction.
const OUTAGE_BATCH_SIZE = 25;

function listDistinctValues(requests, field) {
  return [...new Set(requests.map((request) => request.get(field)))].filter(Boolean);
}

async function recountOutages(context, outageIds) {
  for (let start = 0; start < outageIds.length; start += OUTAGE_BATCH_SIZE) {
    const batch = outageIds.slice(start, start + OUTAGE_BATCH_SIZE);
    await Promise.all(batch.map((outageId) => recountOutage(context, outageId)));
  }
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

    await recountOutages(context, listDistinctValues(requests, 'outageId'));
    for (const date of listDistinctValues(requests, 'date')) await recountDay(context, date);

    const writer = db.bulkWriter();
    await Promise.all([...requests.map(({ ref }) => writer.delete(ref)), writer.close()]);
  },
};
