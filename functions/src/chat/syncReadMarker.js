import { conversationReferenceSchema } from '@mapire/domain/chat';
import { getConversationRef, getOwnConversation } from './chatDocuments.js';
import { calculateSummary } from './conversationSummary.js';

/** Updates a conversation after the caller has written a read marker. Idempotent. */
export const syncReadMarker = {
  access: 'citizen',
  schema: conversationReferenceSchema,
  async handler(context) {
    await context.db.runTransaction(async (transaction) => {
      const { id, memberIds } = await getOwnConversation(transaction, context);
      const conversationRef = getConversationRef(context, id);
      const summary = await calculateSummary(transaction, conversationRef, memberIds);
      transaction.update(conversationRef, summary);
    });
  },
};
