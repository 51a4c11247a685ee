import { isReportOpen, REPORT_STATUSES } from '@mapire/domain/reports';
import { createNotification } from '../notifications/createNotification.js';
import { sendPush } from '../notifications/sendPush.js';
import { getReportRef } from './reportDocuments.js';

/**
 * Appends `events` to the history of `report` and applies `changes` to it. Events of one
 * transaction share a time, so `index` orders them.
 */
export function appendReportEvents(transaction, context, report, events, changes) {
  const reportRef = getReportRef(context, report.id);
  events.forEach((event, offset) => {
    transaction.create(reportRef.collection('events').doc(), {
      ...event,
      index: report.eventCount + offset,
      reportId: report.id,
      userId: report.userId,
      createdAt: context.now,
    });
  });
  transaction.update(reportRef, {
    ...changes,
    eventCount: report.eventCount + events.length,
    updatedAt: context.now,
  });
}

// A report reaches each status once, so the pair identifies the notification.
function buildNotificationId(reportId, status) {
  return `${reportId}_${status}`;
}

/**
 * Moves `report` through `statusPath`: one event per step, `note` on the last, and one
 * notification. Call `sendStatusPush` after the commit.
 */
export function recordStatusChange(
  transaction,
  context,
  report,
  { statusPath, actor, note = null },
) {
  const status = statusPath.at(-1);
  const events = statusPath.map((stepStatus) => ({
    kind: 'status_change',
    status: stepStatus,
    actor,
    note: stepStatus === status ? note : null,
  }));
  appendReportEvents(transaction, context, report, events, {
    status,
    isOpen: isReportOpen(status),
    lastNote: note ?? report.lastNote,
  });

  // A push shows on the lock screen: it holds the number and the status, and nothing else.
  createNotification(transaction, context, {
    id: buildNotificationId(report.id, status),
    userId: report.userId,
    group: 'reports',
    title: `Reporte ${report.number}`,
    body: `Nuevo estatus: ${REPORT_STATUSES[status].label}.`,
    deepLink: `/reports/${report.id}`,
  });
}

export function sendStatusPush(context, reportId, status) {
  return sendPush(context, buildNotificationId(reportId, status));
}
