import { getPeer, reportAbuseSchema } from '@mapire/domain/chat';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { HOUR_MS } from '@mapire/domain/time';
import { getAttachmentRef, getMessageRef, getOwnConversation } from './chatDocuments.js';

/** Copies one received message to the back office, which can read no other. Once per message. */
export const reportAbuse = {
  access: 'citizen',
  schema: reportAbuseSchema,
  rateLimit: { maxCount: 20, windowMs: HOUR_MS },
  async handler(context) {
    const { db, caller, input, now } = context;
    const reportRef = db.doc(`abuseReports/${input.conversationId}_${input.messageId}`);

    await db.runTransaction(async (transaction) => {
      const [conversation, snapshots] = await Promise.all([
        getOwnConversation(transaction, context),
        transaction.getAll(reportRef, getMessageRef(context)),
      ]);
      const [existingReport, message] = snapshots.map(readDocument);
      if (existingReport?.userId === caller.uid) return;

      const peer = getPeer(conversation, caller.uid);
      if (message?.senderId !== peer.id || message.deletedAt) {
        throw new RefusalError(
          'message_not_found',
          `user ${caller.uid} has no received message ${input.messageId}`,
        );
      }

      const { kind, body, mediaUrl, sentAt } = message;
      transaction.create(reportRef, {
        ...input,
        userId: caller.uid,
        reporterName: caller.profile.fullName,
        reportedUserId: peer.id,
        reportedName: peer.fullName,
        message: { kind, body, mediaUrl, sentAt: new Date(sentAt) },
        status: 'open',
        createdAt: now,
      });
      // Stops the sender from removing the evidence by deleting the message.
      if (mediaUrl) transaction.update(getAttachmentRef(context), { isReported: true });
    });
  },
};
