import { formatDueDate } from '@mapire/domain/orders';
import { notifyDueInstalments } from './notifyDueInstalments.js';

export const markOverdueInstalments = {
  // Instalments become overdue at midnight. The other hours retry a failure.
  schedule: '0 * * * *',
  handler: (context) =>
    notifyDueInstalments(context, {
      timeField: 'overdueAt',
      changes: { status: 'overdue' },
      title: 'Tienes una cuota vencida',
      buildBody: (instalment) =>
        `La cuota ${instalment.index} del pedido ${instalment.orderNumber} venció el ${formatDueDate(instalment, context.now)}.`,
    }),
};
