import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useConversationContext } from '../../ConversationContext';
import { useBlocking } from '../../hooks/useBlocking';
import { MenuSheet } from './MenuSheet';

/** `message` is the newest received one, when there is any. */
export function ConversationMenu({ message, onClose }) {
  const { t } = useTranslation();
  const { peer, openOverlay } = useConversationContext();
  const { unblocking } = useBlocking(peer);

  const actions = [
    {
      isShown: message !== undefined,
      icon: 'flag-outline',
      tone: 'warning',
      title: t('chat.abuse.latestAction'),
      onPress: () => openOverlay('reportAbuse', message),
    },
    {
      isShown: !peer.isBlocked,
      icon: 'ban-outline',
      tone: 'error',
      title: t('chat.block.action'),
      onPress: () => openOverlay('block'),
    },
    {
      isShown: peer.isBlocked,
      icon: 'lock-open-outline',
      title: t('chat.block.unblock'),
      onPress: unblocking.run,
    },
  ];
  return <MenuSheet title={peer.fullName} actions={actions} onClose={onClose} />;
}

export function BlockSheet({ onClose }) {
  const { t } = useTranslation();
  const { peer } = useConversationContext();
  const { blockPeer } = useBlocking(peer);
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('chat.block.title', { name: peer.fullName })}
      message={t('chat.block.message')}
      confirmLabel={t('chat.block.confirm')}
      onConfirm={blockPeer}
    />
  );
}
