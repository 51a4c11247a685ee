import { HOUR_MS } from '@mapire/domain/time';
import { buildMediaPath } from '@mapire/domain/uploads';
import { changeReportStatus, fileReport } from './fileReport.js';
import { renderPicture } from './pictures.js';
import { REPORT_DATA } from './reportData.js';

async function seedReport(
  server,
  users,
  { id: reportId, owner, ageHours, subject, values, photos = [], history = [] },
) {
  const user = users[owner];
  const filedAt = Date.now() - ageHours * HOUR_MS;
  const [category, subcategory, problemType] = subject.split('/');
  await fileReport(
    server,
    user,
    { ...values, category, subcategory, problemType },
    { reportId, now: filedAt },
  );

  for (const [emojiName, tone] of photos) {
    const path = buildMediaPath(user.uid, 'reports', `${emojiName}.jpg`);
    const photoUrl = await server.providers.mediaStore.upload(
      await renderPicture(emojiName, tone),
      path,
    );
    await server.call('attachReportPhoto', user, { reportId, photoUrl }, { now: filedAt });
  }

  for (const [elapsedHours, status, note] of history) {
    const now = filedAt + elapsedHours * HOUR_MS;
    if (status === 'withdrawn') await server.call('withdrawReport', user, { reportId }, { now });
    else await changeReportStatus(server, users.operator, reportId, { status, note, now });
  }
}

export async function seedReports(server, users) {
  for (const report of REPORT_DATA) await seedReport(server, users, report);
}
