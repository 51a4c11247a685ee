import { getPeer } from '@mapire/domain/chat';
import { requireProvider } from '../providers/requireProvider.js';
import { buildDeepLink } from './chatDocuments.js';
import { calculateSummary } from './conversationSummary.js';

const PAGE_SIZE = 100;

/** `eraseDocument(snapshot)` must take the document out of `query`. A failure is thrown. */
async function eraseMatches(query, eraseDocument) {
  let page;
  do {
    page = await query.limit(PAGE_SIZE).get();
    await Promise.all(page.docs.map(eraseDocument));
  } while (page.size === PAGE_SIZE);
}

const deleteDocument = ({ ref }) => ref.delete();

async function eraseMember(context, conversation, userId) {
  const peer = getPeer(conversation.data(), userId);
  const messages = conversation.ref.collection('messages');
  const attachments = conversation.ref.collection('attachments');

  await eraseMatches(messages.where('senderId', '==', userId), deleteDocument);
  await eraseMatches(messages.where('replyTo.senderId', '==', userId), ({ ref }) =>
    ref.update({ replyTo: null }),
  );
  await eraseMatches(attachments.where('userId', '==', userId), async (attachment) => {
    await requireProvider(context, 'mediaStore').remove(attachment.get('url'));
    await deleteDocument(attachment);
  });
  await conversation.ref.collection('readMarkers').doc(userId).delete();
  // The peer's notifications and block hold the user's name.
  await eraseMatches(
    context.db.collection('notifications').where('deepLink', '==', buildDeepLink(conversation.id)),
    deleteDocument,
  );
  await context.db.doc(`users/${peer.id}/blocks/${userId}`).delete();

  await context.db.runTransaction(async (transaction) => {
    const memberIds = conversation.get('memberIds');
    const summary = await calculateSummary(transaction, conversation.ref, memberIds);
    transaction.update(conversation.ref, { ...summary, [`namesByMemberId.${userId}`]: null });
  });
  if (peer.fullName === null) await deleteDocument(conversation);
}

/**
 * Erases what `userId` wrote in chat, for account deletion. Each peer keeps their own messages.
 * Idempotent: call it again after a failure.
 */
export async function deleteChatData(context, userId) {
  const { db } = context;
  const conversations = await db
    .collection('conversations')
    .where('memberIds', 'array-contains', userId)
    .get();
  for (const conversation of conversations.docs) await eraseMember(context, conversation, userId);
  await eraseMatches(db.collection(`users/${userId}/blocks`), deleteDocument);
}
