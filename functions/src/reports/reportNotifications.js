import { DELETED_USER_ID } from '@mapire/domain/accounts';
import { buildReportLink, REPORT_STATUSES } from '@mapire/domain/reports';
import { createNotification } from '../notifications/createNotification.js';
import { sendPush } from '../notifications/sendPush.js';

/**
 * Notifies the owner of `reports` once. A push shows on the lock screen, so `body` must not hold
 * a report's category, text or note. The reports of a deleted account have no owner to notify.
 */
export function createReportNotification(transaction, context, reports, { id, body }) {
  const [report, ...otherReports] = reports;
  if (report.userId === DELETED_USER_ID) return;

  const titleSuffix = otherReports.length > 0 ? ` y ${otherReports.length} más` : '';
  createNotification(transaction, context, {
    id,
    userId: report.userId,
    group: 'reports',
    title: `Reporte ${report.number}${titleSuffix}`,
    body,
    deepLink: buildReportLink(report.id),
  });
}

// A report reaches each status once, so the pair identifies the notification.
function buildStatusNotificationId(reportId, status) {
  return `${reportId}_${status}`;
}

/** After the commit, call `sendStatusPush` with the ID of the first of `reports`. */
export function createStatusNotification(transaction, context, reports, status) {
  createReportNotification(transaction, context, reports, {
    id: buildStatusNotificationId(reports[0].id, status),
    body: `Nuevo estatus: ${REPORT_STATUSES[status].label}.`,
  });
}

export function sendStatusPush(context, reportId, status) {
  return sendPush(context, buildStatusNotificationId(reportId, status));
}
