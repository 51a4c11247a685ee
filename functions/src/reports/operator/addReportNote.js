import { RefusalError } from '@mapire/domain/errors';
import { addReportNoteSchema } from '@mapire/domain/reports';
import { writeAuditRecord } from '../../core/auditLog.js';
import { runIdempotentTransaction } from '../../core/runIdempotentTransaction.js';
import { sendPush } from '../../notifications/sendPush.js';
import { getReportForOperator } from '../reportDocuments.js';
import { appendReportEvents, getFirstResponseMs } from '../reportEvents.js';
import { createReportNotification } from '../reportNotifications.js';

/** Adds a note to an open report without changing its status. The owner can then reply. */
export const addReportNote = {
  access: 'operator',
  schema: addReportNoteSchema,
  async handler(context) {
    const { reportId, note } = context.input;

    const notificationId = await runIdempotentTransaction(context, async (transaction) => {
      const report = await getReportForOperator(transaction, context);
      if (!report.isOpen) {
        throw new RefusalError('report_closed', `report ${reportId} is ${report.status}`, {
          currentStatus: report.status,
        });
      }

      const event = { kind: 'note', status: report.status, actor: 'operator', note };
      appendReportEvents(transaction, context, report, [event], {
        lastNote: note,
        hasOwnerReply: false,
        firstResponseMs: getFirstResponseMs(context, report),
      });
      const id = `${reportId}_note_${report.eventCount}`;
      createReportNotification(transaction, context, [report], {
        id,
        body: 'El equipo de atención te dejó una nota.',
      });
      writeAuditRecord(transaction, context, `reports/${reportId}`, { number: report.number });
      return id;
    });

    await sendPush(context, notificationId);
  },
};
