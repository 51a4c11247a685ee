import { getDeliveryStatus, getPeer, summarizeMessage } from '@mapire/domain/chat';
import { formatRelativeDay, formatTime } from '@mapire/domain/formats';
import { getCaracasDate } from '@mapire/domain/time';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CountBadge } from '../../../components/CountBadge';
import { Touchable } from '../../../components/Touchable';
import { SIZES, SPACING } from '../../../constants/theme';
import { useStoreValue } from '../../../context/StoreContext';
import { useUserId } from '../../../context/UserContext';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useNow } from '../../../hooks/useNow';
import { useUnreadCount } from '../../../hooks/useUnreadMessageCount';
import { chatStore, getDraft } from '../../../stores/chatStore';
import { useMessagesWithQueue } from '../hooks/useMessagesWithQueue';
import { areDeeplyEqual } from './areDeeplyEqual';
import { DeliveryMark } from './DeliveryMark';
import { MessageSummary } from './MessageSummary';
import { PeerAvatar } from './PeerAvatar';

const MARK_COLORS = { read: 'primary', failed: 'error' };

function formatActivityTime(instant, now) {
  const isToday = getCaracasDate(instant) === getCaracasDate(now);
  return isToday ? formatTime(instant) : formatRelativeDay(instant, now);
}

/** Returns what the row shows under the name. A draft gives way to unread messages. */
function usePreview({ id, lastMessage, lastMessageAt }, { peerReadAt, hasUnreadMessages }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const draftText = useStoreValue(chatStore, (state) => getDraft(state, id).text.trim());
  const [message] = useMessagesWithQueue(id, lastMessage && [lastMessage]);
  const activityAt = message?.queuedAt ?? lastMessageAt;

  if (draftText && !hasUnreadMessages) {
    return { activityAt, prefix: t('chat.list.draft'), message: { kind: 'text', body: draftText } };
  }
  if (!message) return { activityAt, message: { kind: 'text', body: t('chat.list.noMessages') } };
  return { activityAt, message, status: getDeliveryStatus(message, { userId, peerReadAt }) };
}

export const ConversationRow = memo(function ConversationRow({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const peer = getPeer(conversation, useUserId());
  const unreadCount = useUnreadCount([conversation]);
  const hasUnreadMessages = unreadCount > 0;
  const { activityAt, prefix, message, status } = usePreview(conversation, {
    peerReadAt: conversation.readAtByMemberId[peer.id],
    hasUnreadMessages,
  });
  const name = peer.fullName ?? t('chat.deletedAccount');
  const time = formatActivityTime(activityAt, useNow());
  const labelParts = [
    name,
    hasUnreadMessages && t('chat.list.unread', { count: unreadCount }),
    prefix,
    summarizeMessage(message).text,
    status && t(`chat.statuses.${status}`),
    time,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
      style={styles.row}
    >
      {!hasLargeText && <PeerAvatar fullName={peer.fullName} size={SIZES.control} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText
            variant="rowTitle"
            weight={hasUnreadMessages ? 'bold' : 'semibold'}
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </AppText>
          <AppText
            variant="badge"
            weight={hasUnreadMessages ? 'bold' : 'regular'}
            color={hasUnreadMessages ? 'primary' : 'textSecondary'}
          >
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <View style={styles.preview}>
            <DeliveryMark
              status={status}
              size="sm"
              color={MARK_COLORS[status] ?? 'textSecondary'}
            />
            {prefix && (
              <AppText weight="semibold" color="primary">
                {prefix}
              </AppText>
            )}
            <MessageSummary message={message} color={hasUnreadMessages ? 'text' : undefined} />
          </View>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}, areDeeplyEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  lines: { flex: 1, gap: SPACING.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  preview: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
