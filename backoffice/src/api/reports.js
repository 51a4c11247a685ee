import { describeQueueQuery, MAX_NOTE_TEMPLATE_COUNT } from '@mapire/domain/reports';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { callFunction } from './backend.js';

const MAX_EVENT_COUNT = 200;

// The rules hide drafts by requiring an isOpen filter in every query of an operator.

/** `filters` follows `queueFiltersSchema`. */
export function defineReportQueueQuery(filters) {
  const { conditions, ordering } = describeQueueQuery(filters);
  return {
    queryKey: ['reports', 'queue', filters],
    buildSource: (db) =>
      query(
        collection(db, 'reports'),
        ...conditions.map((condition) => where(...condition)),
        ...ordering.map((order) => orderBy(...order)),
      ),
    getCursor: ({ isOpen, isUrgent, createdAt, id }) => [
      ...(isOpen ? [isUrgent] : []),
      new Date(createdAt),
      id,
    ],
  };
}

export function defineResolvedReportsQuery(sinceMs) {
  return {
    queryKey: ['reports', 'resolved', sinceMs],
    buildSource: (db) =>
      query(
        collection(db, 'reports'),
        where('isOpen', '==', false),
        where('resolvedAt', '>=', new Date(sinceMs)),
      ),
  };
}

export function defineReportQuery(reportId) {
  return {
    queryKey: ['reports', 'detail', reportId],
    buildSource: (db) => doc(db, 'reports', reportId),
  };
}

export function defineReportEventsQuery(reportId) {
  return {
    queryKey: ['reports', 'events', reportId],
    buildSource: (db) =>
      query(
        collection(db, 'reports', reportId, 'events'),
        orderBy('index', 'desc'),
        limit(MAX_EVENT_COUNT),
      ),
  };
}

export function defineNoteTemplatesQuery() {
  return {
    queryKey: ['noteTemplates'],
    buildSource: (db) =>
      query(
        collection(db, 'noteTemplates'),
        orderBy('createdAt', 'desc'),
        limit(MAX_NOTE_TEMPLATE_COUNT),
      ),
  };
}

/** Calls the paged Cloud Function `name` until its last page. Returns every page. */
export async function fetchReportPages(backend, name, input) {
  const pages = [];
  let afterReportId = null;
  do {
    const page = await callFunction(backend, name, { ...input, afterReportId });
    pages.push(page);
    afterReportId = page.afterReportId;
  } while (afterReportId);
  return pages;
}
