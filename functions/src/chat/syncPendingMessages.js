import { forEachDocument } from '../core/forEachDocument.js';
import { syncMessage } from './syncMessage.js';

/** Runs `syncMessage` for each sender whose connection dropped between the write and that call. */
export const syncPendingMessages = {
  schedule: 'every 1 minutes',
  async handler(context) {
    await forEachDocument(context.db.collectionGroup('pendingMessageSyncs'), (pendingSync) => {
      const { userId, conversationId } = pendingSync.data();
      const input = { conversationId, messageId: pendingSync.id };
      return syncMessage.handler({ ...context, caller: { uid: userId }, input });
    });
  },
};
