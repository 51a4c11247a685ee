import { applyQueuedChanges } from '@mapire/domain/chat';
import { useMemo } from 'react';
import { useDependencies } from '../../../context/DependenciesContext';
import { useQueuedItems, useUserId } from '../../../context/UserContext';
import { needsUpload } from '../../../offline/queueScheduling';

function describeQueuedMessage(item, senderId, files) {
  return {
    ...item.payload,
    id: item.id,
    senderId,
    mediaUrl: item.file ? files.getFileUri(item.file.name) : null,
    sentAt: null,
    queuedAt: item.createdAt,
    refusal: item.refusal,
    isUploading: needsUpload(item) && !item.refusal,
  };
}

/** Returns `serverMessages` with the queued messages and deletions applied, newest first. */
export function useMessagesWithQueue(conversationId, serverMessages) {
  const userId = useUserId();
  const { files } = useDependencies().device;
  const isInConversation = (expectedKind) => (item) =>
    item.kind === expectedKind && item.payload.conversationId === conversationId;
  const messageItems = useQueuedItems(isInConversation('chatMessage'));
  const deletionItems = useQueuedItems(isInConversation('chatMessageDeletion'));

  return useMemo(
    () =>
      applyQueuedChanges(
        serverMessages ?? [],
        messageItems.map((item) => describeQueuedMessage(item, userId, files)).reverse(),
        new Map(deletionItems.map(({ payload, createdAt }) => [payload.messageId, createdAt])),
      ),
    [serverMessages, messageItems, deletionItems, userId, files],
  );
}
