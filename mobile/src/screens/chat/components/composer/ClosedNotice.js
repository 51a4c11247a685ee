import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { useConversationContext } from '../../ConversationContext';
import { useBlocking } from '../../hooks/useBlocking';

/** Replaces the composer when the peer is blocked or has deleted their account. */
export function ClosedNotice() {
  const { t } = useTranslation();
  const { peer } = useConversationContext();
  const { unblocking } = useBlocking(peer);

  return (
    <>
      <AppText color="textSecondary" isCentered>
        {t(peer.isDeleted ? 'chat.conversation.deletedPeerNotice' : 'chat.block.notice')}
      </AppText>
      {!peer.isDeleted && (
        <Button
          variant="secondary"
          label={t('chat.block.unblock')}
          isBusy={unblocking.isPending}
          onPress={unblocking.run}
        />
      )}
    </>
  );
}
