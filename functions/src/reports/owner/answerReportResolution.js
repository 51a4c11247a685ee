import { answerReportResolutionSchema } from '@mapire/domain/reports';
import { requestRecount } from '../counts/requestRecount.js';
import { getOwnResolvedReport, getReportRef } from '../reportDocuments.js';

/** Stores the owner's answer to "¿Se resolvió?". It can change until a follow-up is filed. */
export const answerReportResolution = {
  access: 'citizen',
  schema: answerReportResolutionSchema,
  async handler(context) {
    const { reportId, isFixed } = context.input;
    await context.db.runTransaction(async (transaction) => {
      const report = await getOwnResolvedReport(transaction, context, reportId);
      if (report.followUp || report.isFixed === isFixed) return;
      transaction.update(getReportRef(context, reportId), { isFixed, updatedAt: context.now });
      requestRecount(transaction, context, report);
    });
  },
};
