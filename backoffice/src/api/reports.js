import { isReportOpen } from '@mapire/domain/reports';
import { DAY_MS, getCaracasDayStart } from '@mapire/domain/time';
import { collection, doc, documentId, limit, orderBy, query, where } from 'firebase/firestore';

const MAX_EVENT_COUNT = 200;

// The rules hide drafts by requiring an isOpen filter in every query of an operator.

function buildFilterConstraints({ status, category, stateId, municipalityId, fromDate, toDate }) {
  const isStatusGroup = status === 'open' || status === 'closed';
  const isOpen = status === 'open' || isReportOpen(status);
  const equalities = { status: isStatusGroup ? null : status, category, stateId, municipalityId };
  // Open reports are a work queue: urgent first, then oldest. Closed ones list newest first.
  const ordering = isOpen
    ? [orderBy('isUrgent', 'desc'), orderBy('createdAt'), orderBy(documentId())]
    : [orderBy('createdAt', 'desc'), orderBy(documentId(), 'desc')];

  return [
    where('isOpen', '==', isOpen),
    ...Object.entries(equalities).map(([field, value]) => value && where(field, '==', value)),
    fromDate && where('createdAt', '>=', new Date(getCaracasDayStart(fromDate))),
    toDate && where('createdAt', '<', new Date(getCaracasDayStart(toDate) + DAY_MS)),
    ...ordering,
  ].filter(Boolean);
}

/** `filters.status` is "open", "closed" or one status. `filters.number` overrides the others. */
export function defineReportQueueQuery(filters) {
  const constraints = filters.number
    ? [where('isOpen', 'in', [true, false]), where('number', '==', filters.number)]
    : buildFilterConstraints(filters);

  return {
    queryKey: ['reports', 'queue', filters],
    buildSource: (db) => query(collection(db, 'reports'), ...constraints),
    getCursor: ({ isOpen, isUrgent, createdAt, id }) => [
      ...(isOpen ? [isUrgent] : []),
      new Date(createdAt),
      id,
    ],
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
