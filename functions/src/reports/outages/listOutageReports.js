import { listOutageReportsSchema } from '@mapire/domain/outages';
import { fetchReportPage } from '../operator/fetchReportPage.js';
import { buildOutageReportsQuery } from './outageDocuments.js';

const PAGE_SIZE = 250;

/**
 * Returns one page of an outage's open reports as `{ id, userId, status }`, oldest first. A bulk
 * change applies to the listed reports, so one filed after the operator confirmed is never closed
 * unseen.
 */
export const listOutageReports = {
  access: 'operator',
  schema: listOutageReportsSchema,
  handler(context) {
    const query = buildOutageReportsQuery(context, context.input.outageId)
      .orderBy('createdAt')
      .select('userId', 'status');
    return fetchReportPage(context, query, PAGE_SIZE);
  },
};
