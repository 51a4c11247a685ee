import { INBOX_GROUPS } from '@mapire/domain/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { defineInboxQuery } from '../../api/inbox';
import { ChipGroup } from '../../components/ChipGroup';
import { PagedList } from '../../components/PagedList';
import { PushPrompt } from '../../components/PushPrompt';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { useUserId } from '../../context/UserContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { EmptyInbox } from './components/EmptyInbox';
import { MarkAllReadButton } from './components/MarkAllReadButton';
import { NotificationCard } from './components/NotificationCard';

const FILTERS = ['all', ...INBOX_GROUPS];

const renderNotification = ({ item }) => <NotificationCard {...item} />;

export function InboxScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const inboxQuery = usePagedQuery(defineInboxQuery(useUserId(), filter));

  return (
    <Screen header={<ScreenHeader title={t('inbox.title')} actions={<MarkAllReadButton />} />}>
      <ChipGroup
        isScrollable
        label={t('inbox.filterLabel')}
        options={FILTERS.map((value) => ({ value, label: t(`inbox.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <PagedList
        key={filter}
        query={inboxQuery}
        renderItem={renderNotification}
        header={inboxQuery.data?.length > 0 ? <PushPrompt message={t('inbox.pushPrompt')} /> : null}
        skeleton={<SkeletonCards count={5} />}
        emptyState={<EmptyInbox filter={filter} />}
      />
    </Screen>
  );
}
