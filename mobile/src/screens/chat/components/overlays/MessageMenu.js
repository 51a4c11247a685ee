import { MESSAGE_KINDS } from '@mapire/domain/chat';
import { useTranslation } from 'react-i18next';
import { ConfirmPanel } from '../../../../components/ConfirmSheet';
import { useDependencies } from '../../../../context/DependenciesContext';
import { useShowToast } from '../../../../context/ToastContext';
import { useWriteQueue } from '../../../../context/UserContext';
import { useConversationContext } from '../../ConversationContext';
import { useMessageRemoval } from '../../hooks/useMessageRemoval';
import { Quote } from '../Quote';
import { MenuPanel } from './MenuPanel';

export function MessageMenu({ message, onClose }) {
  const { t } = useTranslation();
  const { clipboard } = useDependencies().device;
  const { peer, canSend, startReply, openOverlay } = useConversationContext();
  const writeQueue = useWriteQueue();
  const showToast = useShowToast();
  const isReceived = message.senderId === peer.id;
  const isSent = message.sentAt !== null;

  async function copyBody() {
    await clipboard.copyText(message.body);
    showToast({ message: t('chat.message.copied') });
  }

  const actions = [
    {
      isShown: isSent && canSend,
      icon: 'arrow-undo-outline',
      title: t('chat.message.reply'),
      onPress: () => startReply(message),
    },
    {
      isShown: !isSent,
      icon: 'refresh',
      title: t('chat.message.retryNow'),
      onPress: () => writeQueue.retryItem(message.id),
    },
    {
      isShown: Boolean(message.body),
      icon: 'copy-outline',
      title: t('chat.message.copy'),
      onPress: copyBody,
    },
    {
      isShown: !isSent,
      icon: 'close-circle-outline',
      tone: 'error',
      title: t('chat.message.cancelSending'),
      onPress: () => openOverlay('deleteMessage', message),
    },
    {
      isShown: isSent && !isReceived,
      icon: 'trash-outline',
      tone: 'error',
      title: t('chat.message.delete'),
      onPress: () => openOverlay('deleteMessage', message),
    },
    {
      isShown: isReceived,
      icon: 'flag-outline',
      tone: 'warning',
      title: t('chat.abuse.action'),
      onPress: () => openOverlay('reportAbuse', message),
    },
  ];

  return (
    <MenuPanel title={MESSAGE_KINDS[message.kind].label} actions={actions} onClose={onClose}>
      <Quote message={message} />
    </MenuPanel>
  );
}

/** Confirms the deletion of a sent message, or the cancellation of an unsent one. */
export function DeleteMessagePanel({ message, onClose }) {
  const { t } = useTranslation();
  const { removeMessage } = useMessageRemoval(message);
  const isSent = message.sentAt !== null;
  return (
    <ConfirmPanel
      onClose={onClose}
      title={t(isSent ? 'chat.message.deleteTitle' : 'chat.message.discardTitle')}
      message={t(isSent ? 'chat.message.deleteMessage' : 'chat.message.discardMessage')}
      confirmLabel={t(isSent ? 'chat.message.deleteConfirm' : 'chat.discardConfirm')}
      cancelLabel={t('chat.message.keep')}
      onConfirm={removeMessage}
    >
      <Quote message={message} />
    </ConfirmPanel>
  );
}
