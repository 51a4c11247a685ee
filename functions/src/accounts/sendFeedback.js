import { sendFeedbackSchema } from '@mapire/domain/feedback';
import { HOUR_MS } from '@mapire/domain/time';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';

/** Stores a bug report or an idea for the admins. */
export const sendFeedback = {
  access: 'citizen',
  schema: sendFeedbackSchema,
  rateLimit: { maxCount: 10, windowMs: HOUR_MS },
  handler(context) {
    const { db, caller, now } = context;
    const { type, text, appVersion, platform } = context.input;
    return runIdempotentTransaction(context, (transaction) => {
      transaction.create(db.collection('feedback').doc(), {
        userId: caller.uid,
        type,
        text,
        appVersion,
        platform,
        status: 'open',
        createdAt: now,
      });
    });
  },
};
