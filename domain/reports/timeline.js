import { MINUTE_MS } from '../time/index.js';
import { getStatusPath, isReportOpen, REPORT_PROGRESS_STEPS } from './statuses.js';

const MARKERS_BY_CLOSED_STATUS = {
  resolved: { icon: 'checkmark-circle', color: 'success' },
  rejected: { icon: 'close-circle', color: 'error' },
  withdrawn: { icon: 'remove-circle', color: 'neutral' },
};

/** Returns the Ionicons name and palette token that mark a timeline step. */
export function getStepMarker({ status, progress }) {
  if (progress === 'upcoming') return { icon: 'ellipse-outline', color: 'borderStrong' };
  if (progress === 'current') return { icon: 'radio-button-on', color: 'primary' };
  return MARKERS_BY_CLOSED_STATUS[status] ?? { icon: 'checkmark-circle', color: 'primary' };
}

/** Returns whether the report waited on the phone long enough for `capturedAt` to matter. */
export function wasSentLate({ capturedAt, createdAt }) {
  return createdAt - capturedAt > 10 * MINUTE_MS;
}

function listReachedStatuses({ status }) {
  return ['submitted', ...(status === 'withdrawn' ? [status] : getStatusPath('submitted', status))];
}

/**
 * Completes `savedEvents` (newest first) with the later steps and the last note that `report`
 * implies. The report holds the time of its first step only, so the others have `createdAt` null.
 */
export function addMissingEvents(report, savedEvents) {
  const [latestEvent] = savedEvents;
  const nextIndex = latestEvent ? latestEvent.index + 1 : 0;
  if (nextIndex >= report.eventCount) return savedEvents;

  const statuses = listReachedStatuses(report);
  const missingEvents = statuses
    .slice(statuses.indexOf(latestEvent?.status) + 1)
    .map((status) => ({ status, kind: 'status_change', note: null }));
  if (report.lastNote && !savedEvents.some(({ note }) => note === report.lastNote)) {
    missingEvents.push({
      status: report.status,
      kind: 'note',
      actor: 'operator',
      note: report.lastNote,
    });
  }
  return [
    ...savedEvents,
    ...missingEvents.map((event, offset) => {
      const index = nextIndex + offset;
      return { ...event, index, createdAt: index === 0 ? report.createdAt : null };
    }),
  ];
}

/**
 * Groups a report's events into one step per status, followed by the steps that are still to
 * come. Each step is `{ status, progress, reachedAt, notes }`, where `progress` is
 * "completed", "current" or "upcoming" and `notes` are the events that carry text.
 */
export function buildReportTimeline(unorderedEvents) {
  const events = [...unorderedEvents].sort((first, second) => first.index - second.index);
  const reachedStatuses = [...new Set(events.map(({ status }) => status))];
  const latestStatus = reachedStatuses.at(-1);
  const isOpen = isReportOpen(latestStatus);

  const reachedSteps = reachedStatuses.map((status) => {
    const stepEvents = events.filter((event) => event.status === status);
    return {
      status,
      progress: isOpen && status === latestStatus ? 'current' : 'completed',
      reachedAt: stepEvents.find(({ kind }) => kind === 'status_change')?.createdAt ?? null,
      notes: stepEvents.filter(({ note }) => note),
    };
  });
  if (!isOpen) return reachedSteps;

  const upcomingSteps = REPORT_PROGRESS_STEPS.slice(
    REPORT_PROGRESS_STEPS.indexOf(latestStatus) + 1,
  ).map((status) => ({ status, progress: 'upcoming', reachedAt: null, notes: [] }));
  return [...reachedSteps, ...upcomingSteps];
}
