import { readDocuments } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { getReportRef } from '../reportDocuments.js';

async function getCursor(context, afterReportId) {
  const cursor = await getReportRef(context, afterReportId).get();
  if (!cursor.get('number')) {
    throw new RefusalError('report_not_found', `afterReportId ${afterReportId} was not found`);
  }
  return cursor;
}

/**
 * Reads the `pageSize` results of `query` that follow `input.afterReportId`. Returns them with the
 * `afterReportId` of the next page, which is null after the last.
 */
export async function fetchReportPage(context, query, pageSize) {
  const { afterReportId } = context.input;
  const pageQuery = afterReportId
    ? query.startAfter(await getCursor(context, afterReportId))
    : query;
  const reports = readDocuments(await pageQuery.limit(pageSize).get());
  return { reports, afterReportId: reports.length === pageSize ? reports.at(-1).id : null };
}
