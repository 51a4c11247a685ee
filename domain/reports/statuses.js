export const REPORT_STATUSES = {
  draft: { label: 'Borrador', tone: 'neutral' },
  submitted: { label: 'Enviado', tone: 'info' },
  in_review: { label: 'En revisión', tone: 'warning' },
  in_progress: { label: 'En proceso', tone: 'primary' },
  resolved: { label: 'Resuelto', tone: 'success' },
  rejected: { label: 'Rechazado', tone: 'error' },
  withdrawn: { label: 'Retirado', tone: 'neutral' },
};

/** In chain order. */
const OPEN_REPORT_STATUSES = ['submitted', 'in_review', 'in_progress'];

/** The statuses with which an operator closes a report. Each needs a note. */
export const CLOSING_REPORT_STATUSES = ['resolved', 'rejected'];

/** The chain of a report that gets fixed. */
export const REPORT_PROGRESS_STEPS = [...OPEN_REPORT_STATUSES, 'resolved'];

export function isReportOpen(status) {
  return OPEN_REPORT_STATUSES.includes(status);
}

/** Returns the statuses to which an operator can move a report that is in `status`. */
export function listLaterStatuses(status) {
  if (!isReportOpen(status)) return [];
  return [
    ...OPEN_REPORT_STATUSES.slice(OPEN_REPORT_STATUSES.indexOf(status) + 1),
    ...CLOSING_REPORT_STATUSES,
  ];
}

/** Returns each step after `fromStatus` up to `toStatus`, or [] when the move is not allowed. */
export function getStatusPath(fromStatus, toStatus) {
  const laterStatuses = listLaterStatuses(fromStatus);
  if (!laterStatuses.includes(toStatus)) return [];
  const skippedStatuses = laterStatuses.slice(0, laterStatuses.indexOf(toStatus));
  return [...skippedStatuses.filter(isReportOpen), toStatus];
}

export function countCompletedSteps(status) {
  if (isReportOpen(status)) return OPEN_REPORT_STATUSES.indexOf(status) + 1;
  return status === 'withdrawn' ? 1 : REPORT_PROGRESS_STEPS.length;
}

export function canWithdrawReport({ status }) {
  return status === 'submitted';
}

/** Returns why the owner cannot comment on `report`, or null when the owner can. */
export function getCommentRefusalReason({ status, lastNote }) {
  if (!isReportOpen(status)) return 'report_closed';
  return status === 'submitted' || lastNote ? null : 'report_awaiting_note';
}
