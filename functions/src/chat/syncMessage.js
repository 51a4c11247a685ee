import { getPeer, MESSAGE_KINDS, messageReferenceSchema } from '@mapire/domain/chat';
import { readDocument } from '@mapire/domain/documents';
import { eraseMatches } from '../core/eraseMatches.js';
import { createNotification } from '../notifications/createNotification.js';
import { sendPush } from '../notifications/sendPush.js';
import { requireProvider } from '../providers/requireProvider.js';
import {
  buildConversationLink,
  getAttachmentRef,
  getConversationRef,
  getMessageRef,
  getOwnConversation,
} from './chatDocuments.js';
import { calculateSummary } from './conversationSummary.js';

function buildNotificationId({ caller, input }) {
  return `chat_${caller.uid}_${input.messageId}`;
}

function getPendingSyncRef({ db, caller, input }) {
  return db.doc(`users/${caller.uid}/pendingMessageSyncs/${input.messageId}`);
}

const hasContent = (message) => message !== null && !message.deletedAt;

/** Updates the conversation, creates the notification of a new message, and returns the message. */
async function recordMessage(transaction, context) {
  const { db, caller } = context;
  const notificationId = buildNotificationId(context);
  const conversation = await getOwnConversation(transaction, context);
  const conversationRef = getConversationRef(context, conversation.id);
  const recipientId = getPeer(conversation, caller.uid).id;
  const [summary, snapshots] = await Promise.all([
    calculateSummary(transaction, conversationRef, conversation.memberIds),
    transaction.getAll(
      getMessageRef(context),
      db.doc(`notifications/${notificationId}`),
      db.doc(`users/${recipientId}/blocks/${caller.uid}`),
    ),
  ]);
  const [message, notification, block] = snapshots.map(readDocument);

  transaction.update(conversationRef, summary);
  // Outside the transaction, this could remove the pending sync of a later deletion.
  if (hasContent(message)) transaction.delete(getPendingSyncRef(context));
  if (hasContent(message) && message.senderId === caller.uid && !notification && !block) {
    createNotification(transaction, context, {
      id: notificationId,
      userId: recipientId,
      group: 'chat',
      title: conversation.namesByMemberId[caller.uid],
      body: MESSAGE_KINDS[message.kind].pushBody,
      deepLink: buildConversationLink(conversation.id),
    });
  }
  return message;
}

// The file goes before its record, so that a repeated call completes a removal that failed.
async function removeOwnAttachment(context) {
  const attachmentRef = getAttachmentRef(context);
  const attachment = readDocument(await attachmentRef.get());
  if (attachment?.userId !== context.caller.uid || attachment.isReported) return;
  await requireProvider(context, 'mediaStore').remove(attachment.url);
  await attachmentRef.delete();
}

// A reply stores a copy of the text that it quotes.
function removeQuotes(context) {
  const replies = getMessageRef(context).parent.where('replyTo.id', '==', context.input.messageId);
  return eraseMatches(replies, ({ ref }) => ref.update({ replyTo: null }));
}

/**
 * Does the server's part after the caller has written, deleted or cancelled a message: the
 * conversation's summary, and then the push or the removal of its file and quotes. Idempotent.
 */
export const syncMessage = {
  access: 'citizen',
  schema: messageReferenceSchema,
  async handler(context) {
    const message = await context.db.runTransaction((transaction) =>
      recordMessage(transaction, context),
    );
    if (hasContent(message)) {
      await sendPush(context, buildNotificationId(context));
    } else {
      await Promise.all([removeOwnAttachment(context), removeQuotes(context)]);
      await getPendingSyncRef(context).delete();
    }
    return { message };
  },
};
