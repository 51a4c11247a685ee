import { sortByQueuedMessage } from '@mapire/domain/chat';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { defineConversationListQuery } from '../../api/chat';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { PagedList } from '../../components/PagedList';
import { PushPrompt } from '../../components/PushPrompt';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useQueuedItems, useUserId } from '../../context/UserContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ConversationRow } from './components/ConversationRow';
import { PeopleSkeleton } from './components/Skeletons';

const renderConversation = ({ item }) => <ConversationRow conversation={item} />;

export function ChatListScreen({ navigation }) {
  const { t } = useTranslation();
  const conversationsQuery = usePagedQuery(defineConversationListQuery(useUserId()));
  const queuedItems = useQueuedItems(({ kind }) => kind === 'chatMessage');
  const conversations = sortByQueuedMessage(
    conversationsQuery.data ?? [],
    queuedItems.map(({ payload }) => payload.conversationId),
  );
  const isEmpty = conversationsQuery.data?.length === 0;
  const newChatAction = {
    icon: 'add',
    label: t('chat.newChat'),
    onPress: () => navigation.navigate('NewConversation'),
  };

  return (
    <Screen
      header={<TabHeader title={t('chat.title')} />}
      offlineMessage={t('chat.offlineMessage')}
    >
      <PagedList
        query={conversationsQuery}
        items={conversations}
        renderItem={renderConversation}
        ItemSeparatorComponent={null}
        header={conversations.length > 0 && <PushPrompt message={t('chat.list.pushPrompt')} />}
        ListHeaderComponentStyle={styles.header}
        skeleton={<PeopleSkeleton />}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('chat.list.emptyTitle')}
            message={t('chat.list.emptyMessage')}
            action={newChatAction}
          />
        }
      />
      {!isEmpty && <FloatingButton {...newChatAction} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 0 },
});
