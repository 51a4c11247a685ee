import { buildMessageRows } from '@mapire/domain/chat';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components/EmptyState';
import { QueryContent } from '../../../../components/QueryContent';
import { ScrollContent } from '../../../../components/Screen';
import { useUserId } from '../../../../context/UserContext';
import { useConversationContext } from '../../ConversationContext';
import { MessagesSkeleton } from '../Skeletons';
import { MessageScroller } from './MessageScroller';

/** The messages of a conversation, or its loading, error or empty state. */
export function MessageList({ conversation, messages, history }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const { peer, canSend } = useConversationContext();
  const { readAtByMemberId, lastMessageAt } = conversation;
  const [unreadRange] = useState({ after: readAtByMemberId[userId], until: lastMessageAt });
  const peerReadAt = readAtByMemberId[peer.id];
  const rows = useMemo(
    () => buildMessageRows(messages, { userId, peerReadAt, unreadRange }),
    [messages, userId, peerReadAt, unreadRange],
  );

  if (rows.length > 0) return <MessageScroller rows={rows} history={history} />;
  return (
    <ScrollContent>
      <QueryContent query={history} skeleton={<MessagesSkeleton />}>
        {() => (
          <EmptyState
            icon="chatbubble-ellipses-outline"
            title={t(canSend ? 'chat.conversation.emptyTitle' : 'chat.list.noMessages')}
            message={canSend && t('chat.conversation.emptyMessage')}
          />
        )}
      </QueryContent>
    </ScrollContent>
  );
}
