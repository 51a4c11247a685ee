import { buildConversationId, openConversationSchema } from '@mapire/domain/chat';
import { readDocument } from '@mapire/domain/documents';
import { HOUR_MS } from '@mapire/domain/time';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { getConversationRef } from './chatDocuments.js';
import { NEVER_READ_AT } from './conversationSummary.js';
import { requireDiscoverableProfile } from './discoverability.js';

function buildConversation({ caller, now }, peer) {
  return {
    memberIds: [caller.uid, peer.id],
    namesByMemberId: { [caller.uid]: caller.profile.fullName, [peer.id]: peer.fullName },
    listedMemberIds: [],
    unreadMemberIds: [],
    unreadCountsByMemberId: { [caller.uid]: 0, [peer.id]: 0 },
    readAtByMemberId: { [caller.uid]: NEVER_READ_AT, [peer.id]: NEVER_READ_AT },
    lastMessage: null,
    lastMessageAt: now,
    updatedAt: now,
  };
}

async function createConversation(context, conversationRef) {
  const peer = await requireDiscoverableProfile(context, context.input.userId);
  try {
    await conversationRef.create(buildConversation(context, peer));
  } catch (error) {
    // The peer opened the same conversation at the same time.
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }
}

/** Returns the caller's conversation with `userId`, and creates it when there is none. */
export const openConversation = {
  access: 'citizen',
  schema: openConversationSchema,
  rateLimit: { maxCount: 40, windowMs: HOUR_MS },
  async handler(context) {
    const { caller, input } = context;
    const conversationRef = getConversationRef(
      context,
      buildConversationId([caller.uid, input.userId]),
    );
    if (!(await conversationRef.get()).exists) await createConversation(context, conversationRef);
    // The peer's list shows the conversation only from its first message.
    await conversationRef.update({ listedMemberIds: FieldValue.arrayUnion(caller.uid) });
    return readDocument(await conversationRef.get());
  },
};
