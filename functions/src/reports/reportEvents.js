import { isReportOpen } from '@mapire/domain/reports';
import { requestRecount } from './counts/requestRecount.js';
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
  requestRecount(transaction, context, report);
}

/** Returns how long `report` waited for its first response, given that an operator responds now. */
export function getFirstResponseMs({ now }, report) {
  return report.firstResponseMs ?? now.getTime() - report.createdAt;
}

/** Moves `report` through `statusPath`: one event per step, with `note` on the last. */
export function recordStatusChange(
  transaction,
  context,
  report,
  { statusPath, actor, note = null },
) {
  const { now } = context;
  const status = statusPath.at(-1);
  const isOpen = isReportOpen(status);
  const events = statusPath.map((stepStatus) => ({
    kind: 'status_change',
    status: stepStatus,
    actor,
    note: stepStatus === status ? note : null,
  }));

  appendReportEvents(transaction, context, report, events, {
    status,
    isOpen,
    lastNote: note ?? report.lastNote,
    // The owner's comment stays flagged until a note answers it or the report closes.
    hasOwnerReply: report.hasOwnerReply && isOpen && note === null,
    ...(actor === 'operator' && { firstResponseMs: getFirstResponseMs(context, report) }),
    ...(status === 'resolved' && {
      resolvedAt: now,
      resolutionMs: now.getTime() - report.createdAt,
    }),
  });
}
