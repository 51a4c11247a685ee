import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';

export function getReportRef({ db }, reportId) {
  return db.doc(`reports/${reportId}`);
}

// A report that the caller may not see is refused exactly like one that does not exist.
async function getVisibleReport(transaction, context, isVisible) {
  const { reportId } = context.input;
  const report = readDocument(await transaction.get(getReportRef(context, reportId)));
  if (!report || !isVisible(report)) {
    throw new RefusalError('report_not_found', `reportId ${reportId} was not found`);
  }
  return report;
}

/** Reads the caller's report `input.reportId`, which can be a draft. */
export function getOwnReportOrDraft(transaction, context) {
  return getVisibleReport(transaction, context, ({ userId }) => userId === context.caller.uid);
}

/** Reads the caller's numbered report `input.reportId`. */
export function getOwnReport(transaction, context) {
  return getVisibleReport(
    transaction,
    context,
    ({ userId, status }) => userId === context.caller.uid && status !== 'draft',
  );
}

/** Reads any user's numbered report `input.reportId`. */
export function getReportForOperator(transaction, context) {
  return getVisibleReport(transaction, context, ({ status }) => status !== 'draft');
}
