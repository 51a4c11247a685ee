import { buildQuote, getPeer } from '@mapire/domain/chat';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { defineBlockQuery } from '../../../api/chat';
import { Screen } from '../../../components/Screen';
import { useSaveState } from '../../../context/StoreContext';
import { useUserId } from '../../../context/UserContext';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { chatStore, updateDraft } from '../../../stores/chatStore';
import { ConversationContext } from '../ConversationContext';
import { useMessagesWithQueue } from '../hooks/useMessagesWithQueue';
import { useVoicePlayer } from '../hooks/useVoicePlayer';
import { ClosedNotice } from './composer/ClosedNotice';
import { Composer } from './composer/Composer';
import { ConversationHeader } from './ConversationHeader';
import { MessageList } from './messages/MessageList';
import { ConversationOverlay } from './overlays/ConversationOverlay';

export function Conversation({ conversation, history }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const saveChatState = useSaveState(chatStore);
  const voicePlayer = useVoicePlayer();
  const [overlay, setOverlay] = useState(null);

  const conversationId = conversation.id;
  const { id: peerId, fullName } = getPeer(conversation, userId);
  const isBlocked = Boolean(useLiveQuery(defineBlockQuery(userId, peerId)).data);
  const messages = useMessagesWithQueue(conversationId, history.data);

  const contextValue = useMemo(
    () => ({
      conversationId,
      peer: {
        id: peerId,
        fullName: fullName ?? t('chat.deletedAccount'),
        isDeleted: fullName === null,
        isBlocked,
      },
      canSend: fullName !== null && !isBlocked,
      voicePlayer,
      openOverlay: (name, message) => setOverlay({ name, messageId: message?.id }),
      startReply: (message) =>
        saveChatState((state) =>
          updateDraft(state, conversationId, { replyTo: buildQuote(message) }),
        ),
    }),
    [conversationId, fullName, isBlocked, peerId, saveChatState, t, voicePlayer],
  );

  return (
    <ConversationContext value={contextValue}>
      <Screen
        header={<ConversationHeader messages={messages} />}
        offlineMessage={t('chat.offlineMessage')}
        footer={contextValue.canSend ? <Composer /> : <ClosedNotice />}
      >
        <MessageList conversation={conversation} messages={messages} history={history} />
      </Screen>
      {overlay && (
        <ConversationOverlay
          name={overlay.name}
          message={messages.find(({ id }) => id === overlay.messageId)}
          onClose={() => setOverlay(null)}
        />
      )}
    </ConversationContext>
  );
}
