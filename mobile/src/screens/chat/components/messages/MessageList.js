import { buildMessageRows } from '@mapire/domain/chat';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../../components/Badge';
import { EmptyState } from '../../../../components/EmptyState';
import { QueryContent } from '../../../../components/QueryContent';
import { ScrollContent } from '../../../../components/Screen';
import { SPACING } from '../../../../constants/theme';
import { useIsOffline } from '../../../../context/NetworkContext';
import { useUserId } from '../../../../context/UserContext';
import { useConversationContext } from '../../ConversationContext';
import { MessagesSkeleton } from '../Skeletons';
import { MessageScroller } from './MessageScroller';

function NoMessages({ history }) {
  const { t } = useTranslation();
  const { canSend } = useConversationContext();
  const isOffline = useIsOffline();

  if (isOffline && history.data === undefined) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('chat.conversation.notSavedTitle')}
        message={t('chat.conversation.notSavedMessage')}
      />
    );
  }
  return (
    <QueryContent query={history} skeleton={<MessagesSkeleton />}>
      {() => (
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t(canSend ? 'chat.conversation.emptyTitle' : 'chat.list.noMessages')}
          message={canSend && t('chat.conversation.emptyMessage')}
        />
      )}
    </QueryContent>
  );
}

/** Says when the chat list knows of a newer message than those saved on the phone. */
function MissingMessagesNotice({ lastMessage, history }) {
  const { t } = useTranslation();
  const newestSavedAt = history.data?.[0]?.sentAt ?? 0;
  const hasMissingMessages = history.firstPageEndAt === null && lastMessage?.sentAt > newestSavedAt;
  if (!hasMissingMessages) return null;
  return (
    <Badge
      tone="primary"
      icon="arrow-down-circle"
      label={t(history.error ? 'chat.conversation.newerOffline' : 'chat.conversation.newerLoading')}
      style={styles.notice}
    />
  );
}

/** The messages of a conversation, or its loading, error or empty state. */
export function MessageList({ conversation, messages, history }) {
  const userId = useUserId();
  const { peer } = useConversationContext();
  const { readAtByMemberId, lastMessage } = conversation;
  const [initialReadAt] = useState(readAtByMemberId[userId]);
  const peerReadAt = readAtByMemberId[peer.id];
  const rows = useMemo(() => {
    const unreadRange = { after: initialReadAt, until: history.firstPageEndAt ?? Infinity };
    return buildMessageRows(messages, { userId, peerReadAt, unreadRange });
  }, [messages, userId, peerReadAt, initialReadAt, history.firstPageEndAt]);

  if (rows.length === 0) {
    return (
      <ScrollContent>
        <NoMessages history={history} />
      </ScrollContent>
    );
  }
  // Unread messages can load after the saved ones. A new key opens the list again, at the first.
  const scrollerKey = rows.some(({ isFirstUnread }) => isFirstUnread) ? 'unread' : 'read';
  return (
    <>
      <MessageScroller
        key={scrollerKey}
        conversation={conversation}
        rows={rows}
        history={history}
      />
      <MissingMessagesNotice lastMessage={lastMessage} history={history} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'center', marginVertical: SPACING.sm },
});
