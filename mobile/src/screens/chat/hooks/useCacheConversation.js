import { useQueryClient } from '@tanstack/react-query';
import { defineConversationListQuery, defineConversationQuery } from '../../../api/chat';
import { useUserId } from '../../../context/UserContext';
import { copyToCachedList } from '../../../offline/copyToCachedList';

/** Returns a function that saves a conversation, so that it is listed and opens offline. */
export function useCacheConversation() {
  const queryClient = useQueryClient();
  const userId = useUserId();

  return function cacheConversation(conversation) {
    queryClient.setQueryData(defineConversationQuery(conversation.id).queryKey, conversation);
    copyToCachedList(queryClient, defineConversationListQuery(userId), conversation);
  };
}
