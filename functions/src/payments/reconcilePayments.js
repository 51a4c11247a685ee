import { forEachDocument } from '../core/forEachDocument.js';
import { advancePayment } from './advancePayment.js';

/** Completes every payment that a timeout or a crash left unfinished. */
export const reconcilePayments = {
  schedule: 'every 5 minutes',
  async handler(context) {
    const unfinishedPayments = context.db.collection('payments').where('pendingStep', '!=', null);
    await forEachDocument(unfinishedPayments, ({ id }) => advancePayment(context, id));
  },
};
