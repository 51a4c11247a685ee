import { getPeer } from '@mapire/domain/chat';
import { eraseMatches } from '../core/eraseMatches.js';
import { requireProvider } from '../providers/requireProvider.js';
import { buildConversationLink } from './chatDocuments.js';
import { calculateSummary } from './conversationSummary.js';

async function eraseMember(context, conversation, userId) {
  const peer = getPeer(conversation.data(), userId);
  const messages = conversation.ref.collection('messages');
  const attachments = conversation.ref.collection('attachments');

  await eraseMatches(messages.where('senderId', '==', userId));
  await eraseMatches(messages.where('replyTo.senderId', '==', userId), ({ ref }) =>
    ref.update({ replyTo: null }),
  );
  await eraseMatches(attachments.where('userId', '==', userId), async (attachment) => {
    await requireProvider(context, 'mediaStore').remove(attachment.get('url'));
    await attachment.ref.delete();
  });
  await conversation.ref.collection('readMarkers').doc(userId).delete();
  // The peer's notifications and block hold the user's name.
  await eraseMatches(
    context.db
      .collection('notifications')
      .where('deepLink', '==', buildConversationLink(conversation.id)),
  );
  await context.db.doc(`users/${peer.id}/blocks/${userId}`).delete();

  await context.db.runTransaction(async (transaction) => {
    const memberIds = conversation.get('memberIds');
    const summary = await calculateSummary(transaction, conversation.ref, memberIds);
    transaction.update(conversation.ref, { ...summary, [`namesByMemberId.${userId}`]: null });
  });
  if (peer.fullName === null) await conversation.ref.delete();
}

/**
 * Erases what `userId` wrote in chat, for account deletion. Each peer keeps their own messages.
 * Idempotent: call it again after a failure.
 */
export async function deleteChatData(context, userId) {
  const { db } = context;
  await eraseMatches(db.collection(`users/${userId}/pendingMessageSyncs`));
  const conversations = await db
    .collection('conversations')
    .where('memberIds', 'array-contains', userId)
    .get();
  for (const conversation of conversations.docs) await eraseMember(context, conversation, userId);
  await eraseMatches(db.collection(`users/${userId}/blocks`));
}
