import { formatShortDate } from '@mapire/domain/formats';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { TextButton } from '../../../components/TextButton';
import { useNow } from '../../../hooks/useNow';
import { useBlocking } from '../hooks/useBlocking';
import { areDeeplyEqual } from './areDeeplyEqual';
import { PeerAvatar } from './PeerAvatar';

export const BlockedUserRow = memo(function BlockedUserRow({ block }) {
  const { t } = useTranslation();
  const now = useNow();
  const { unblocking } = useBlocking(block);

  return (
    <RowGroup>
      <ListRow
        leading={<PeerAvatar fullName={block.fullName} />}
        title={block.fullName}
        subtitle={t('chat.block.since', { date: formatShortDate(block.createdAt, now) })}
        trailing={
          <TextButton
            label={t('chat.block.unblock')}
            aria-label={t('chat.block.unblockNamed', { name: block.fullName })}
            aria-busy={unblocking.isPending}
            color={unblocking.isPending ? 'textSecondary' : 'primary'}
            onPress={unblocking.run}
          />
        }
      />
    </RowGroup>
  );
}, areDeeplyEqual);
