import { randomUUID } from 'node:crypto';
import { reportSchema } from '@mapire/domain/reports';

/** Writes a draft and submits it, as the app's write queue does. Returns the numbered report. */
export async function fileReport(
  server,
  user,
  values,
  { reportId = randomUUID(), originalReportId, now = Date.now() } = {},
) {
  const content = reportSchema.parse({ mode: 'own', ...values });
  await server.db
    .doc(`reports/${reportId}`)
    .set({ ...content, userId: user.uid, status: 'draft', capturedAt: new Date(now) });
  return server.call('submitReport', user, { reportId, originalReportId }, { now });
}

/** Moves a report to `status` from whichever status it is in. */
export async function changeReportStatus(server, operator, reportId, { status, note, now }) {
  const { status: expectedStatus } = await server.getDocument(`reports/${reportId}`);
  await server.call(
    'updateReportStatus',
    operator,
    { requestId: randomUUID(), reportId, expectedStatus, status, note },
    { now },
  );
}
