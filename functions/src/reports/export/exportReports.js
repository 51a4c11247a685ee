import { readDocuments } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { describeQueueQuery, exportReportsSchema } from '@mapire/domain/reports';
import { writeAuditRecord } from '../../core/auditLog.js';
import { getReportRef } from '../reportDocuments.js';
import { formatReportCsv } from './reportCsv.js';

const PAGE_SIZE = 1000;

async function fetchReportPage(context) {
  const { filters, afterReportId } = context.input;
  const { conditions, ordering } = describeQueueQuery(filters);
  let query = context.db.collection('reports');
  for (const condition of conditions) query = query.where(...condition);
  for (const order of ordering) query = query.orderBy(...order);

  if (afterReportId) {
    const cursor = await getReportRef(context, afterReportId).get();
    if (!cursor.get('number')) {
      throw new RefusalError('report_not_found', `afterReportId ${afterReportId} was not found`);
    }
    query = query.startAfter(cursor);
  }
  return readDocuments(await query.limit(PAGE_SIZE).get());
}

// People sign their descriptions, so the export needs the names in order to remove them.
async function addOwnerNames({ db }, reports) {
  const profileRefs = reports.map(({ userId }) => db.doc(`users/${userId}`));
  const profiles = await db.getAll(...profileRefs, { fieldMask: ['fullName'] });
  return reports.map((report, index) => ({
    ...report,
    ownerName: profiles[index].get('fullName'),
  }));
}

/** Returns one page of the filtered queue as CSV. `afterReportId` is null after the last page. */
export const exportReports = {
  access: 'operator',
  schema: exportReportsSchema,
  async handler(context) {
    const { filters, afterReportId } = context.input;
    const reports = await fetchReportPage(context);
    const rowCount = reports.length;
    if (rowCount === 0) return { csv: '', rowCount, afterReportId: null };

    const csv = formatReportCsv(await addOwnerNames(context, reports), {
      isFirstPage: !afterReportId,
    });
    const appliedFilters = Object.fromEntries(Object.entries(filters).filter(([, value]) => value));
    const batch = context.db.batch();
    writeAuditRecord(batch, context, 'reports', { ...appliedFilters, rowCount });
    await batch.commit();

    return { csv, rowCount, afterReportId: rowCount === PAGE_SIZE ? reports.at(-1).id : null };
  },
};
