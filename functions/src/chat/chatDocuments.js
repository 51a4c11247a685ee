import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';

export function getConversationRef({ db }, conversationId) {
  return db.doc(`conversations/${conversationId}`);
}

export function buildConversationLink(conversationId) {
  return `/chat/${conversationId}`;
}

export function getMessageRef({ db, input }) {
  return db.doc(`conversations/${input.conversationId}/messages/${input.messageId}`);
}

export function getAttachmentRef({ db, input }) {
  return db.doc(`conversations/${input.conversationId}/attachments/${input.messageId}`);
}

/** Reads the conversation `input.conversationId`, and refuses unless the caller is a member. */
export async function getOwnConversation(transaction, context) {
  const { caller, input } = context;
  const conversation = readDocument(
    await transaction.get(getConversationRef(context, input.conversationId)),
  );
  if (!conversation?.memberIds.includes(caller.uid)) {
    throw new RefusalError(
      'conversation_not_found',
      `user ${caller.uid} has no conversation ${input.conversationId}`,
    );
  }
  return conversation;
}
