import { z } from 'zod';
import { idSchema, makeOptional } from '../schemas/index.js';
import { DAY_MS, getCaracasDayStart, HOUR_MS } from '../time/index.js';
import { isReportOpen, REPORT_STATUSES } from './statuses.js';

export const QUEUE_STATUS_FILTERS = [
  'open',
  'closed',
  ...Object.keys(REPORT_STATUSES).filter((status) => status !== 'draft'),
];

/** `number` overrides the other filters. The dates are Caracas days, both included. */
export const queueFiltersSchema = z.object({
  status: z.enum(QUEUE_STATUS_FILTERS),
  hasOwnerReply: makeOptional(z.boolean()),
  category: makeOptional(idSchema),
  stateId: makeOptional(idSchema),
  municipalityId: makeOptional(idSchema),
  outageId: makeOptional(idSchema),
  fromDate: makeOptional(z.iso.date()),
  toDate: makeOptional(z.iso.date()),
  number: makeOptional(idSchema),
});

// Open reports are a work queue: urgent first, then oldest. Closed ones list newest first.
const OPEN_ORDERING = [
  ['isUrgent', 'desc'],
  ['createdAt', 'asc'],
  ['__name__', 'asc'],
];
const CLOSED_ORDERING = [
  ['createdAt', 'desc'],
  ['__name__', 'desc'],
];

/**
 * Describes the Firestore query of the queue, for the back office and the CSV export. Each of
 * `conditions` holds the arguments of a `where`, and each of `ordering` those of an `orderBy`.
 * The rules hide drafts by requiring a condition on `isOpen`.
 */
export function describeQueueQuery({ status, number, fromDate, toDate, ...equalityFilters }) {
  if (number) {
    return {
      conditions: [
        ['isOpen', 'in', [true, false]],
        ['number', '==', number],
      ],
      ordering: [],
    };
  }

  const isOpen = status === 'open' || isReportOpen(status);
  const conditions = [
    ['isOpen', '==', isOpen],
    status in REPORT_STATUSES && ['status', '==', status],
    ...Object.entries(equalityFilters).map(([field, value]) => value && [field, '==', value]),
    fromDate && ['createdAt', '>=', new Date(getCaracasDayStart(fromDate))],
    toDate && ['createdAt', '<', new Date(getCaracasDayStart(toDate) + DAY_MS)],
  ];
  return {
    conditions: conditions.filter(Boolean),
    ordering: isOpen ? OPEN_ORDERING : CLOSED_ORDERING,
  };
}

const AGE_THRESHOLDS = {
  urgent: { delayedMs: HOUR_MS, overdueMs: 4 * HOUR_MS },
  ordinary: { delayedMs: DAY_MS, overdueMs: 3 * DAY_MS },
};

/** Returns "delayed" or "overdue" for an open report that has waited too long, else null. */
export function getReportAgeLevel({ isOpen, isUrgent, createdAt }, now) {
  const { delayedMs, overdueMs } = isUrgent ? AGE_THRESHOLDS.urgent : AGE_THRESHOLDS.ordinary;
  const ageMs = now - createdAt;
  if (!isOpen || ageMs < delayedMs) return null;
  return ageMs < overdueMs ? 'delayed' : 'overdue';
}
