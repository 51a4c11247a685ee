import { randomUUID } from 'expo-crypto';
import {
  addReportComment,
  answerReportResolution,
  attachReportPhoto,
  defineReportEventsQuery,
  defineReportListQuery,
  defineReportQuery,
  deleteReportDraft,
  saveReportDraft,
  submitReport,
} from '../../api/reports';

/** The text goes first: each photo waits until the report has its number. */
export function buildReportWrites(reportId, content, { photoNames, followUpOf, capturedAt }) {
  const photoWrites = photoNames.map((name) => ({
    id: name,
    kind: 'reportPhoto',
    groupId: reportId,
    dependsOn: reportId,
    payload: { reportId },
    file: { name, contentType: 'image/jpeg', area: 'reports' },
  }));
  const payload = { reportId, content, photoNames, followUpOf, capturedAt };
  return [{ id: reportId, kind: 'report', groupId: reportId, payload }, ...photoWrites];
}

export function buildCommentWrite(reportId, note) {
  return {
    id: randomUUID(),
    kind: 'reportComment',
    groupId: reportId,
    payload: { reportId, note },
  };
}

export function buildResolutionWrite(reportId, isFixed) {
  return {
    id: randomUUID(),
    kind: 'reportResolution',
    groupId: reportId,
    payload: { reportId, isFixed },
  };
}

/** Removes the copy that an unfinished attempt can have left on the server. */
export function buildDraftDeletionWrite(reportId) {
  return {
    id: randomUUID(),
    kind: 'reportDraftDeletion',
    groupId: reportId,
    payload: { reportId },
  };
}

function updateCachedReport(queryClient, reportId, changes) {
  queryClient.setQueryData(
    defineReportQuery(reportId).queryKey,
    (cached) => cached && { ...cached, ...changes },
  );
}

// Keeps the report on screen if the connection drops before the listeners deliver it.
function cacheSubmittedReport(queryClient, userId, report) {
  queryClient.setQueryData(defineReportQuery(report.id).queryKey, (cached) => cached ?? report);
  queryClient.setQueryData(defineReportListQuery(userId, 'all').queryKey, (reports = []) =>
    reports.some(({ id }) => id === report.id) ? reports : [report, ...reports],
  );
  if (report.followUpOf) {
    const followUp = { id: report.id, number: report.number };
    updateCachedReport(queryClient, report.followUpOf.id, { followUp });
  }
}

// Keeps the comment on screen between leaving the queue and arriving through the listener.
function cacheSentComment(queryClient, userId, { id, payload: { reportId, note }, createdAt }) {
  queryClient.setQueryData(defineReportEventsQuery(userId, reportId).queryKey, (events) => {
    if (!events?.length || events.some(({ requestId }) => requestId === id)) return events;
    const [{ status, index }] = events;
    const comment = { id, requestId: id, kind: 'comment', actor: 'user', note, status, createdAt };
    return [{ ...comment, index: index + 1 }, ...events];
  });
}

export const REPORT_WRITE_HANDLERS = {
  report: async ({ payload }, { backend, userId, queryClient, markDispatched }) => {
    await saveReportDraft(backend, { ...payload, userId });
    await markDispatched();
    const report = await submitReport(backend, {
      reportId: payload.reportId,
      originalReportId: payload.followUpOf?.id,
    });
    cacheSubmittedReport(queryClient, userId, report);
  },
  reportPhoto: ({ payload, mediaUrl }, { backend }) =>
    attachReportPhoto(backend, { ...payload, photoUrl: mediaUrl }),
  reportComment: async (item, { backend, userId, queryClient }) => {
    await addReportComment(backend, { ...item.payload, requestId: item.id });
    cacheSentComment(queryClient, userId, item);
  },
  reportResolution: async ({ payload }, { backend, queryClient }) => {
    await answerReportResolution(backend, payload);
    updateCachedReport(queryClient, payload.reportId, { isFixed: payload.isFixed });
  },
  reportDraftDeletion: ({ payload }, { backend }) => deleteReportDraft(backend, payload.reportId),
};
