import { RefusalError } from '@mapire/domain/errors';
import { canWithdrawReport, reportReferenceSchema } from '@mapire/domain/reports';
import { getOwnReport } from '../reportDocuments.js';
import { recordStatusChange } from '../reportEvents.js';
import { createStatusNotification, sendStatusPush } from '../reportNotifications.js';

/** Withdraws the caller's submitted report. A repeated call changes nothing. */
export const withdrawReport = {
  access: 'citizen',
  schema: reportReferenceSchema,
  async handler(context) {
    await context.db.runTransaction(async (transaction) => {
      const report = await getOwnReport(transaction, context);
      if (report.status === 'withdrawn') return;
      if (!canWithdrawReport(report)) {
        throw new RefusalError(
          'report_not_withdrawable',
          `report ${report.id} is in status ${report.status}`,
        );
      }
      recordStatusChange(transaction, context, report, {
        statusPath: ['withdrawn'],
        actor: 'user',
      });
      createStatusNotification(transaction, context, [report], 'withdrawn');
    });
    await sendStatusPush(context, context.input.reportId, 'withdrawn');
  },
};
