import { translateError } from '@mapire/domain/errors';
import { useTranslation } from 'react-i18next';
import { blockUser, unblockUser } from '../../../api/chat';
import { useDependencies } from '../../../context/DependenciesContext';
import { useShowToast } from '../../../context/ToastContext';
import { useUserId } from '../../../context/UserContext';
import { useAction } from '../../../hooks/useAction';

/**
 * Returns `blockPeer()` and the action `unblocking` for `peer`, which is `{ id, fullName }`. Neither
 * is queued: the user must know that a block is in force.
 */
export function useBlocking(peer) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const userId = useUserId();
  const showToast = useShowToast();

  const unblocking = useAction(
    async () => {
      await unblockUser(backend, userId, peer);
      showToast({ message: t('chat.block.unblocked', { name: peer.fullName }) });
    },
    { onError: (error) => showToast({ message: translateError(t, error), isError: true }) },
  );

  return { blockPeer: () => blockUser(backend, userId, peer), unblocking };
}
