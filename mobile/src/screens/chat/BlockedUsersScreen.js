import { useTranslation } from 'react-i18next';
import { defineBlockListQuery } from '../../api/chat';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useUserId } from '../../context/UserContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { BlockedUserRow } from './components/BlockedUserRow';
import { PeopleSkeleton } from './components/Skeletons';

const renderBlock = ({ item }) => <BlockedUserRow block={item} />;

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const blocksQuery = usePagedQuery(defineBlockListQuery(useUserId()));

  return (
    <Screen header={<ScreenHeader title={t('chat.block.listTitle')} />}>
      <PagedList
        query={blocksQuery}
        renderItem={renderBlock}
        skeleton={<PeopleSkeleton />}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('chat.block.emptyTitle')}
            message={t('chat.block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
