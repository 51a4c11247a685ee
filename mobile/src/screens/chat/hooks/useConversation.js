import { getRefusal } from '@mapire/domain/errors';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { CONVERSATION_LIST_QUERY_KEY, defineConversationQuery } from '../../../api/chat';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { listCachedItems } from '../../../hooks/usePagedQuery';

/** Returns the live query of a conversation. Its `data` is null when the user has no such one. */
export function useConversation(conversationId) {
  const queryClient = useQueryClient();
  // Until the server answers, the list holds the newer copy, or the only one.
  const [listedCopy, setListedCopy] = useState(() =>
    listCachedItems(queryClient, CONVERSATION_LIST_QUERY_KEY).find(
      ({ id }) => id === conversationId,
    ),
  );
  const query = useLiveQuery(defineConversationQuery(conversationId), {
    onServerData: () => setListedCopy(undefined),
  });
  return { ...query, data: getRefusal(query.error) ? null : (listedCopy ?? query.data) };
}
