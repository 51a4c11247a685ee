import { registerChatAttachmentSchema } from '@mapire/domain/chat';
import { requireOwnMediaUrl } from '../providers/requireOwnMediaUrl.js';
import { getAttachmentRef, getOwnConversation } from './chatDocuments.js';

/**
 * Records that `url` is the caller's own upload. The rules cannot ask the MediaStore, so they
 * accept a media message only with this record. A repeated call keeps the first record.
 */
export const registerChatAttachment = {
  access: 'citizen',
  schema: registerChatAttachmentSchema,
  async handler(context) {
    const { db, caller, input } = context;
    requireOwnMediaUrl(context, input.url, 'chat');

    await db.runTransaction(async (transaction) => {
      const [attachment] = await Promise.all([
        transaction.get(getAttachmentRef(context)),
        getOwnConversation(transaction, context),
      ]);
      if (attachment.exists) return;
      transaction.create(attachment.ref, { userId: caller.uid, url: input.url, isReported: false });
    });
  },
};
