import { ROLES } from '@mapire/domain/accounts';
import { collection, doc, documentId, orderBy, query, where } from 'firebase/firestore';

/** Lists the documents that equal each filter that has a value, newest `timeField` first. */
function defineNewestFirstQuery(collectionName, filters = {}, timeField = 'createdAt') {
  return {
    queryKey: [collectionName, filters],
    buildSource: (db) =>
      query(
        collection(db, collectionName),
        ...Object.entries(filters)
          .filter(([, value]) => value)
          .map(([field, value]) => where(field, '==', value)),
        orderBy(timeField, 'desc'),
        orderBy(documentId(), 'desc'),
      ),
    getCursor: (item) => [new Date(item[timeField]), item.id],
  };
}

export function defineStaffQuery() {
  return {
    queryKey: ['staff'],
    buildSource: (db) =>
      query(
        collection(db, 'accounts'),
        where('roles', 'array-contains-any', ROLES),
        orderBy('email'),
        orderBy(documentId()),
      ),
    getCursor: ({ email, id }) => [email, id],
  };
}

export function defineSuspendedAccountsQuery() {
  return defineNewestFirstQuery('accounts', { isSuspended: true }, 'suspendedAt');
}

export function defineOpenAppealsQuery() {
  const filters = { isSuspended: true, 'appeal.status': 'open' };
  return defineNewestFirstQuery('accounts', filters, 'appealedAt');
}

export function defineDisputesQuery() {
  return defineNewestFirstQuery('nationalIdDisputes');
}

export function defineFeedbackQuery({ status, type }) {
  return defineNewestFirstQuery('feedback', { status, type });
}

export function defineAbuseReportsQuery(status) {
  return defineNewestFirstQuery('abuseReports', { status });
}

export function defineAbuseReportQuery(abuseReportId) {
  return {
    queryKey: ['abuseReport', abuseReportId],
    buildSource: (db) => doc(db, 'abuseReports', abuseReportId),
  };
}

export function defineAuditLogQuery({ action, actorId }) {
  return defineNewestFirstQuery('auditLog', { action, actorId });
}
