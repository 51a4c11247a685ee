import { readDocuments } from '@mapire/domain/documents';
import { outageReferenceSchema } from '@mapire/domain/outages';
import { buildOldestReportsQuery } from './outageDocuments.js';

const MAX_REPORT_COUNT = 5000;

/**
 * Lists `{ id, userId, status }` of an outage's open reports, oldest first. A bulk change applies
 * to this list, so a report filed after the operator confirmed is never closed unseen.
 */
export const listOutageReports = {
  access: 'operator',
  schema: outageReferenceSchema,
  async handler(context) {
    const query = buildOldestReportsQuery(context, context.input.outageId, MAX_REPORT_COUNT + 1);
    const reports = readDocuments(await query.select('userId', 'status').get());
    return {
      reports: reports.slice(0, MAX_REPORT_COUNT),
      isTruncated: reports.length > MAX_REPORT_COUNT,
    };
  },
};
