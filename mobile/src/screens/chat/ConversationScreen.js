import { useTranslation } from 'react-i18next';
import { CONVERSATION_LIST_QUERY_KEY, defineConversationQuery } from '../../api/chat';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useListedDocument } from '../../hooks/useListedDocument';
import { Conversation } from './components/Conversation';
import { MessagesSkeleton } from './components/Skeletons';
import { useCacheConversation } from './hooks/useCacheConversation';
import { useMessageHistory } from './hooks/useMessageHistory';

export function ConversationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const cacheConversation = useCacheConversation();
  const conversationQuery = useListedDocument(
    defineConversationQuery(conversationId),
    CONVERSATION_LIST_QUERY_KEY,
    conversationId,
    { onServerData: (conversation) => conversation && cacheConversation(conversation) },
  );
  const history = useMessageHistory(conversationId);

  if (conversationQuery.data) {
    return <Conversation conversation={conversationQuery.data} history={history} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('chat.title')} />}>
      <ScrollContent>
        <QueryContent query={conversationQuery} skeleton={<MessagesSkeleton />}>
          {() => (
            <EmptyState
              icon="search-outline"
              title={t('chat.conversation.notFoundTitle')}
              message={t('errors.conversation_not_found')}
              action={{
                label: t('chat.conversation.viewChats'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Chat' }),
              }}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
