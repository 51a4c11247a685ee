import { translateRefusal } from '@mapire/domain/errors';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner';
import { useWriteQueue } from '../../../../context/UserContext';
import { useConversationContext } from '../../ConversationContext';
import { useMessageRemoval } from '../../hooks/useMessageRemoval';

export function RefusalNotice({ message }) {
  const { t } = useTranslation();
  const writeQueue = useWriteQueue();
  const { canSend, openOverlay } = useConversationContext();
  const { editMessage } = useMessageRemoval(message);
  const actions = [
    { label: t('common.retry'), onPress: () => writeQueue.retryItem(message.id) },
    canSend && message.kind === 'text' && { label: t('common.edit'), onPress: editMessage },
    { label: t('common.discard'), onPress: () => openOverlay('deleteMessage', message) },
  ];

  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      title={`${t('chat.statuses.failed')}.`}
      message={translateRefusal(t, message.refusal)}
      actions={actions.filter(Boolean)}
    />
  );
}
