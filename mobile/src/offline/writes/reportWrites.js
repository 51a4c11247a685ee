import { randomUUID } from 'expo-crypto';
import {
  addReportComment,
  attachReportPhoto,
  defineReportListQuery,
  defineReportQuery,
  deleteReportDraft,
  saveReportDraft,
  submitReport,
} from '../../api/reports';

/** The text goes first: each photo waits until the report has its number. */
export function buildReportWrites(reportId, content, photoNames) {
  const photoWrites = photoNames.map((name) => ({
    id: name,
    kind: 'reportPhoto',
    groupId: reportId,
    dependsOn: reportId,
    payload: { reportId },
    file: { name, contentType: 'image/jpeg', area: 'reports' },
  }));
  const payload = { reportId, content, photoNames, capturedAt: Date.now() };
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

/** Removes the copy that an unfinished attempt can have left on the server. */
export function buildDraftDeletionWrite(reportId) {
  return {
    id: randomUUID(),
    kind: 'reportDraftDeletion',
    groupId: reportId,
    payload: { reportId },
  };
}

// Keeps the report on screen if the connection drops before the listeners deliver it.
function cacheSubmittedReport(queryClient, userId, report) {
  queryClient.setQueryData(defineReportQuery(report.id).queryKey, (cached) => cached ?? report);
  queryClient.setQueryData(defineReportListQuery(userId, 'all').queryKey, (reports = []) =>
    reports.some(({ id }) => id === report.id) ? reports : [report, ...reports],
  );
}

export const REPORT_WRITE_HANDLERS = {
  report: async ({ payload }, { backend, userId, queryClient, markDispatched }) => {
    await saveReportDraft(backend, { ...payload, userId });
    await markDispatched();
    cacheSubmittedReport(queryClient, userId, await submitReport(backend, payload.reportId));
  },
  reportPhoto: ({ payload, mediaUrl }, { backend }) =>
    attachReportPhoto(backend, { ...payload, photoUrl: mediaUrl }),
  reportComment: ({ id, payload }, { backend }) =>
    addReportComment(backend, { ...payload, requestId: id }),
  reportDraftDeletion: ({ payload }, { backend }) => deleteReportDraft(backend, payload.reportId),
};
