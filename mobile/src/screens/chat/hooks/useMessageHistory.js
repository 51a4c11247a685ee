import {
  appendOlderPage,
  mergeNewestPage,
  MESSAGE_PAGE_SIZE,
  replaceMessages,
} from '@mapire/domain/chat';
import { useMemo, useState } from 'react';
import {
  defineNewestMessagesQuery,
  defineRecentDeletionsQuery,
  fetchMessagesBefore,
} from '../../../api/chat';
import { useDependencies } from '../../../context/DependenciesContext';
import { useAction } from '../../../hooks/useAction';
import { useLiveQuery } from '../../../hooks/useLiveQuery';

/**
 * Returns the server's messages as `data`, newest first. The newest page is live and saved on the
 * phone. `usePagedQuery` drops its later pages on a refresh, which would make the list
 * jump, so this hook keeps every message that it has loaded. `firstPageEndAt` is the newest `sentAt`
 * of the server's first answer, and null until that arrives.
 */
export function useMessageHistory(conversationId) {
  const { backend } = useDependencies();
  const [loadedMessages, setLoadedMessages] = useState([]);
  const [firstMessageId, setFirstMessageId] = useState(null);
  const [firstPageEndAt, setFirstPageEndAt] = useState(null);

  const newestPage = useLiveQuery(defineNewestMessagesQuery(conversationId), {
    onServerData(page) {
      setLoadedMessages((loaded) => mergeNewestPage(loaded, page));
      setFirstPageEndAt((current) => current ?? page[0]?.sentAt ?? 0);
    },
  });

  // The older pages have no listener, and a deletion is the only change that a message allows.
  useLiveQuery(defineRecentDeletionsQuery(conversationId), {
    isEnabled: loadedMessages.length > MESSAGE_PAGE_SIZE,
    onServerData: (deleted) => setLoadedMessages((loaded) => replaceMessages(loaded, deleted)),
  });

  const oldestMessage = loadedMessages.at(-1);
  const olderPage = useAction(async () => {
    const page = await fetchMessagesBefore(backend, oldestMessage);
    setLoadedMessages((loaded) => appendOlderPage(loaded, oldestMessage, page));
    if (page.length < MESSAGE_PAGE_SIZE) setFirstMessageId((page.at(-1) ?? oldestMessage).id);
  });

  const data = useMemo(
    () => newestPage.data && mergeNewestPage(loadedMessages, newestPage.data),
    [loadedMessages, newestPage.data],
  );
  const hasOlderPage =
    loadedMessages.length >= MESSAGE_PAGE_SIZE && oldestMessage.id !== firstMessageId;

  return { ...newestPage, data, firstPageEndAt, hasOlderPage, olderPage };
}
