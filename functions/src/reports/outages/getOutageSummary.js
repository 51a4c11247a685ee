import { readDocument } from '@mapire/domain/documents';
import { getPublicReportCount, outageReferenceSchema } from '@mapire/domain/outages';
import { buildOutageReportsQuery, getOutageNoticeRef } from './outageDocuments.js';

/** Returns what any citizen may know of an outage: `{ reportCount, notice }`, each nullable. */
export const getOutageSummary = {
  access: 'citizen',
  schema: outageReferenceSchema,
  async handler(context) {
    const { outageId } = context.input;
    const [totals, notice] = await Promise.all([
      buildOutageReportsQuery(context, outageId).count().get(),
      getOutageNoticeRef(context, outageId).get(),
    ]);
    return { reportCount: getPublicReportCount(totals.data().count), notice: readDocument(notice) };
  },
};
