import { formatRelativeDay } from '@mapire/domain/formats';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../../components/Badge';
import { SPACING } from '../../../../constants/theme';
import { useNow } from '../../../../hooks/useNow';
import { useConversationContext } from '../../ConversationContext';
import { areDeeplyEqual } from '../areDeeplyEqual';
import { MessageBubble } from './MessageBubble';
import { RefusalNotice } from './RefusalNotice';
import { SwipeToReply } from './SwipeToReply';

function Separator(badgeProps) {
  return (
    <View style={styles.separator}>
      <Badge {...badgeProps} />
    </View>
  );
}

function DaySeparator({ instant }) {
  return <Separator tone="neutral" label={formatRelativeDay(instant, useNow())} />;
}

/** One row of `buildMessageRows`. */
export const MessageRow = memo(function MessageRow({ row, onQuotePress }) {
  const { t } = useTranslation();
  const { canSend, startReply } = useConversationContext();
  const { message, isOwn, dayStartAt, isFirstUnread, isGroupEnd } = row;
  const canReply = canSend && message.sentAt !== null && !message.deletedAt;

  return (
    <View style={[styles.row, isGroupEnd && styles.groupEnd]}>
      {dayStartAt !== null && <DaySeparator instant={dayStartAt} />}
      {isFirstUnread && <Separator tone="primary" label={t('chat.conversation.unreadDivider')} />}
      <SwipeToReply
        isEnabled={canReply}
        onReply={() => startReply(message)}
        style={isOwn ? styles.own : styles.received}
      >
        <MessageBubble row={row} onQuotePress={onQuotePress} />
      </SwipeToReply>
      {message.refusal && <RefusalNotice message={message} />}
    </View>
  );
}, areDeeplyEqual);

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  groupEnd: { paddingBottom: SPACING.md },
  separator: { flexDirection: 'row', justifyContent: 'center', paddingVertical: SPACING.sm },
  own: { alignItems: 'flex-end' },
  received: { alignItems: 'flex-start' },
});
