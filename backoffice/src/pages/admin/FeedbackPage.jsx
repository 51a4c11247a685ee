import { Badge, Button, Group, Text } from '@mantine/core';
import { FEEDBACK_TYPES } from '@mapire/domain/feedback';
import { useTranslation } from 'react-i18next';
import { IoBulbOutline } from 'react-icons/io5';
import { z } from 'zod';
import { defineFeedbackQuery } from '../../api/admin.js';
import { EmptyState } from '../../components/EmptyState.jsx';
import { FilterSelect } from '../../components/FilterSelect.jsx';
import { Page } from '../../components/Page.jsx';
import { PagedTable } from '../../components/PagedTable.jsx';
import { useCallable } from '../../hooks/useCallable.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useUrlState } from '../../hooks/useUrlState.js';
import { AccountName } from './components/AccountName.jsx';
import { StatusFilter } from './components/StatusFilter.jsx';
import { useAccountSummaries } from './hooks/useAccountSummaries.js';
import { useTimeColumn } from './hooks/useTimeColumn.js';

const STATUSES = ['open', 'reviewed'];
const TYPE_OPTIONS = Object.entries(FEEDBACK_TYPES).map(([value, { label }]) => ({ value, label }));

const urlSchema = z.object({
  status: z.enum(STATUSES).catch('open'),
  type: z.enum(Object.keys(FEEDBACK_TYPES)).catch(null),
});

function TextCell({ feedback: { text, userId, platform, appVersion }, summariesQuery }) {
  const { t } = useTranslation();
  return (
    <>
      <Text size="sm" style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
        {text}
      </Text>
      <Text size="xs" c="dimmed">
        <AccountName summariesQuery={summariesQuery} userId={userId} />
        {` · ${t('admin.feedback.version', { appVersion, context: platform })}`}
      </Text>
    </>
  );
}

function ReviewButton({ feedbackId }) {
  const { t } = useTranslation();
  const review = useCallable('markFeedbackReviewed', {
    errorTitle: t('admin.feedback.reviewFailed'),
    hasInlineError: false,
  });
  return (
    <Button
      variant="light"
      loading={review.isPending}
      onClick={() => review.mutate({ feedbackId })}
    >
      {t('admin.feedback.markReviewed')}
    </Button>
  );
}

export function FeedbackPage() {
  const { t } = useTranslation();
  const [filters, updateUrl] = useUrlState(urlSchema);
  const feedbackQuery = usePagedQuery(defineFeedbackQuery(filters));
  const summariesQuery = useAccountSummaries(feedbackQuery.data?.map(({ userId }) => userId));

  const columns = [
    {
      accessor: 'text',
      title: t('admin.feedback.text'),
      render: (feedback) => <TextCell feedback={feedback} summariesQuery={summariesQuery} />,
    },
    {
      accessor: 'type',
      title: t('admin.feedback.type'),
      width: 160,
      render: ({ type }) => (
        <Badge color={FEEDBACK_TYPES[type].tone}>{FEEDBACK_TYPES[type].label}</Badge>
      ),
    },
    useTimeColumn(),
    {
      accessor: 'actions',
      title: t('admin.actions.column'),
      textAlign: 'right',
      hidden: filters.status !== 'open',
      render: ({ id }) => <ReviewButton feedbackId={id} />,
    },
  ];

  return (
    <Page title={t('admin.feedback.title')}>
      <Group gap="xs">
        <StatusFilter
          statuses={STATUSES}
          labelKeyPrefix="admin.feedback.filters"
          value={filters.status}
          onChange={(status) => updateUrl({ status })}
        />
        <FilterSelect
          label={t('admin.feedback.type')}
          data={TYPE_OPTIONS}
          value={filters.type}
          onChange={(type) => updateUrl({ type })}
        />
      </Group>
      <PagedTable
        query={feedbackQuery}
        columns={columns}
        emptyState={
          <EmptyState
            icon={IoBulbOutline}
            title={t('admin.feedback.emptyTitle')}
            message={t('admin.feedback.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
