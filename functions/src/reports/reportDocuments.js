import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';

export function getReportRef({ db }, reportId) {
  return db.doc(`reports/${reportId}`);
}

// A report that the caller may not see is refused exactly like one that does not exist.
async function getVisibleReport(transaction, context, reportId, isVisible) {
  const report = readDocument(await transaction.get(getReportRef(context, reportId)));
  if (!report || !isVisible(report)) {
    throw new RefusalError('report_not_found', `reportId ${reportId} was not found`);
  }
  return report;
}

/** Reads one of the caller's reports, which can be a draft. */
export function getOwnReportOrDraft(transaction, context, reportId = context.input.reportId) {
  return getVisibleReport(
    transaction,
    context,
    reportId,
    ({ userId }) => userId === context.caller.uid,
  );
}

/** Reads the caller's numbered report `input.reportId`. */
export function getOwnReport(transaction, context) {
  return getVisibleReport(
    transaction,
    context,
    context.input.reportId,
    ({ userId, status }) => userId === context.caller.uid && status !== 'draft',
  );
}

export async function getOwnResolvedReport(transaction, context, reportId) {
  const report = await getOwnReportOrDraft(transaction, context, reportId);
  if (report.status !== 'resolved') {
    throw new RefusalError(
      'report_not_resolved',
      `report ${reportId} is in status ${report.status}`,
    );
  }
  return report;
}

/** Reads any user's numbered report `input.reportId`. */
export function getReportForOperator(transaction, context) {
  return getVisibleReport(
    transaction,
    context,
    context.input.reportId,
    ({ status }) => status !== 'draft',
  );
}

/** Operators can read the whole report document, so a third party's cédula is stored apart. */
export function getAffectedPersonRef(context, reportId) {
  return getReportRef(context, reportId).collection('private').doc('affectedPerson');
}
