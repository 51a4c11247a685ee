import { collection, doc, documentId, limit, orderBy, query, where } from 'firebase/firestore';
import { callFunction } from './backend';
import { runDocumentTransaction } from './firestore';

// Home loads the first page too, so that the Reports tab has saved data before its first visit.
const LIST_PAGE_SIZE = 8;

export const REPORT_LISTS_QUERY_KEY = ['reports', 'list'];

/** `filter` is "all", "open" or "closed". A draft has no `createdAt`, so none is listed. */
export function defineReportListQuery(userId, filter) {
  return {
    queryKey: [...REPORT_LISTS_QUERY_KEY, filter],
    isEssential: true,
    pageSize: LIST_PAGE_SIZE,
    buildSource: (db) =>
      query(
        collection(db, 'reports'),
        where('userId', '==', userId),
        ...(filter === 'all' ? [] : [where('isOpen', '==', filter === 'open')]),
        orderBy('createdAt', 'desc'),
        orderBy(documentId(), 'desc'),
      ),
    getCursor: (report) => [new Date(report.createdAt), report.id],
  };
}

/** `fields` is a result of `getDuplicateFields`. */
export function defineOpenDuplicateQuery(userId, fields) {
  const filters = Object.entries({ ...fields, userId, isOpen: true });
  return {
    queryKey: ['reports', 'openDuplicate', fields],
    isPersisted: false,
    buildSource: (db) =>
      query(
        collection(db, 'reports'),
        ...filters.map(([name, value]) => where(name, '==', value)),
        limit(1),
      ),
  };
}

export function defineReportQuery(reportId) {
  return {
    queryKey: ['reports', 'detail', reportId],
    buildSource: (db) => doc(db, 'reports', reportId),
  };
}

/** Newest event first. */
export function defineReportEventsQuery(userId, reportId) {
  return {
    queryKey: ['reports', 'events', reportId],
    buildSource: (db) =>
      query(
        collection(db, 'reports', reportId, 'events'),
        where('userId', '==', userId),
        orderBy('index', 'desc'),
      ),
    getCursor: ({ index }) => [index],
  };
}

/** Writes the draft, unless an earlier attempt has already submitted it. */
export function saveReportDraft(backend, { reportId, userId, content, capturedAt }) {
  return runDocumentTransaction(doc(backend.db, 'reports', reportId), (transaction, snapshot) => {
    if (snapshot.exists() && snapshot.get('status') !== 'draft') return;
    transaction.set(snapshot.ref, {
      ...content,
      userId,
      status: 'draft',
      capturedAt: new Date(capturedAt),
    });
  });
}

export function deleteReportDraft(backend, reportId) {
  return runDocumentTransaction(doc(backend.db, 'reports', reportId), (transaction, snapshot) => {
    if (snapshot.get('status') === 'draft') transaction.delete(snapshot.ref);
  });
}

export function submitReport(backend, input) {
  return callFunction(backend, 'submitReport', input);
}

export function attachReportPhoto(backend, input) {
  return callFunction(backend, 'attachReportPhoto', input);
}

export function addReportComment(backend, input) {
  return callFunction(backend, 'addReportComment', input);
}

export function answerReportResolution(backend, input) {
  return callFunction(backend, 'answerReportResolution', input);
}

export function withdrawReport(backend, reportId) {
  return callFunction(backend, 'withdrawReport', { reportId });
}
