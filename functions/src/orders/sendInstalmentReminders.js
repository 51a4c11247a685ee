import { formatDueDate } from '@mapire/domain/orders';
import { notifyDueInstalments } from './notifyDueInstalments.js';

export const sendInstalmentReminders = {
  // Reminders go out at 09:00 in Caracas. The other daytime hours retry a failure.
  schedule: '0 9-19 * * *',
  handler: (context) =>
    notifyDueInstalments(context, {
      timeField: 'remindAt',
      changes: { remindAt: null },
      title: 'Tu cuota vence pronto',
      buildBody: (instalment) =>
        `La cuota ${instalment.index} del pedido ${instalment.orderNumber} vence el ${formatDueDate(instalment, context.now)}.`,
    }),
};
