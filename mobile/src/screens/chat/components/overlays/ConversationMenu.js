import { useTranslation } from 'react-i18next';
import { ConfirmPanel } from '../../../../components/ConfirmSheet';
import { useConversationContext } from '../../ConversationContext';
import { useBlocking } from '../../hooks/useBlocking';
import { MenuPanel } from './MenuPanel';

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
  return <MenuPanel title={peer.fullName} actions={actions} onClose={onClose} />;
}

export function BlockPanel({ onClose }) {
  const { t } = useTranslation();
  const { peer } = useConversationContext();
  const { blockPeer } = useBlocking(peer);
  return (
    <ConfirmPanel
      onClose={onClose}
      title={t('chat.block.title', { name: peer.fullName })}
      message={t('chat.block.message')}
      confirmLabel={t('chat.block.confirm')}
      onConfirm={blockPeer}
    />
  );
}
