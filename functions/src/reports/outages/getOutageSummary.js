import { readDocument } from '@mapire/domain/documents';
import { getPublicReportCount, outageReferenceSchema } from '@mapire/domain/outages';
import { countOutageReports, getOutageNoticeRef, getOutageRef } from './outageDocuments.js';

/**
 * Returns what any citizen may know of an outage: `{ reportCount, notice }`, each nullable. The
 * count of a large outage is the one that `recountReports` last stored.
 */
export const getOutageSummary = {
  access: 'citizen',
  schema: outageReferenceSchema,
  async handler(context) {
    const { outageId } = context.input;
    const [{ count, isCapped }, [outage, notice]] = await Promise.all([
      countOutageReports(context, outageId),
      context.db.getAll(getOutageRef(context, outageId), getOutageNoticeRef(context, outageId)),
    ]);
    const reportCount = isCapped ? Math.max(count, outage.get('reportCount') ?? 0) : count;
    return { reportCount: getPublicReportCount(reportCount), notice: readDocument(notice) };
  },
};
