import { HOUR_MS } from '@mapire/domain/time';
import { buildMediaPath } from '@mapire/domain/uploads';
import { changeReportStatus, fileReport } from './fileReport.js';
import { renderPicture } from './pictures.js';
import { REPORT_DATA } from './reportData.js';

/** Files one entry of REPORT_DATA and replays its history. Returns the report as it was filed. */
export async function seedReportHistory(
  server,
  { owner, operator },
  { id: reportId, originalReportId, ageHours, subject, values, photos = [], history = [] },
) {
  const filedAt = Date.now() - ageHours * HOUR_MS;
  const [category, subcategory, problemType] = subject.split('/');
  const report = await fileReport(
    server,
    owner,
    { ...values, category, subcategory, problemType },
    { reportId, originalReportId, now: filedAt },
  );

  for (const [emojiName, tone] of photos) {
    const path = buildMediaPath(owner.uid, 'reports', `${emojiName}.jpg`);
    const photoUrl = await server.providers.mediaStore.upload(
      await renderPicture(emojiName, tone),
      path,
    );
    await server.call('attachReportPhoto', owner, { reportId, photoUrl }, { now: filedAt });
  }

  for (const [elapsedHours, status, note] of history) {
    const now = filedAt + elapsedHours * HOUR_MS;
    if (status === 'withdrawn') await server.call('withdrawReport', owner, { reportId }, { now });
    else await changeReportStatus(server, operator, reportId, { status, note, now });
  }
  return report;
}

export async function seedReports(server, users) {
  for (const report of REPORT_DATA) {
    await seedReportHistory(
      server,
      { owner: users[report.owner], operator: users.operator },
      report,
    );
  }
}
