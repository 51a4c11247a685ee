import { describeQueueQuery, exportReportsSchema } from '@mapire/domain/reports';
import { writeAuditRecord } from '../../core/auditLog.js';
import { fetchReportPage } from '../operator/fetchReportPage.js';
import { formatReportCsv } from './reportCsv.js';

const PAGE_SIZE = 1000;

function buildQueueQuery({ db }, filters) {
  const { conditions, ordering } = describeQueueQuery(filters);
  let query = db.collection('reports');
  for (const condition of conditions) query = query.where(...condition);
  for (const order of ordering) query = query.orderBy(...order);
  return query;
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
    const { filters } = context.input;
    const query = buildQueueQuery(context, filters);
    const { reports, afterReportId } = await fetchReportPage(context, query, PAGE_SIZE);
    const rowCount = reports.length;
    if (rowCount === 0) return { csv: '', rowCount, afterReportId: null };

    const csv = formatReportCsv(await addOwnerNames(context, reports), {
      isFirstPage: !context.input.afterReportId,
    });
    const appliedFilters = Object.fromEntries(Object.entries(filters).filter(([, value]) => value));
    const batch = context.db.batch();
    writeAuditRecord(batch, context, 'reports', { ...appliedFilters, rowCount });
    await batch.commit();

    return { csv, rowCount, afterReportId };
  },
};
