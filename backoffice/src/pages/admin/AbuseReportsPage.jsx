import { Badge, Group, Text } from '@mantine/core';
import { ABUSE_REASON_LABELS, MESSAGE_KINDS } from '@mapire/domain/chat';
import { idSchema } from '@mapire/domain/schemas';
import { useTranslation } from 'react-i18next';
import { IoFlagOutline } from 'react-icons/io5';
import { z } from 'zod';
import { defineAbuseReportsQuery } from '../../api/admin.js';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Page } from '../../components/Page.jsx';
import { PagedTable } from '../../components/PagedTable.jsx';
import { TitleCell } from '../../components/TitleCell.jsx';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useUrlState } from '../../hooks/useUrlState.js';
import { AbuseReportPanel } from './components/AbuseReportPanel.jsx';
import { StatusFilter } from './components/StatusFilter.jsx';
import { useTimeColumn } from './hooks/useTimeColumn.js';

const STATUSES = ['open', 'upheld', 'dismissed'];

const urlSchema = z.object({
  status: z.enum(STATUSES).catch('open'),
  abuseReportId: idSchema.catch(null),
});

export function AbuseReportsPage() {
  const { t } = useTranslation();
  const [{ status, abuseReportId }, updateUrl] = useUrlState(urlSchema);
  const abuseReportsQuery = usePagedQuery(defineAbuseReportsQuery(status));

  const columns = [
    {
      accessor: 'reportedName',
      title: t('admin.abuse.sender'),
      render: ({ reportedName }) => <TitleCell title={reportedName} />,
    },
    {
      accessor: 'message',
      title: t('admin.abuse.message'),
      width: '36%',
      render: ({ message }) => (
        <Text size="sm" lineClamp={2} style={{ overflowWrap: 'anywhere' }}>
          {message.body ?? MESSAGE_KINDS[message.kind].label}
        </Text>
      ),
    },
    {
      accessor: 'reason',
      title: t('admin.abuse.reason'),
      render: ({ reason }) => (
        <Badge color="error" miw="max-content">
          {ABUSE_REASON_LABELS[reason]}
        </Badge>
      ),
    },
    useTimeColumn(),
  ];

  const panel = abuseReportId && (
    <AbuseReportPanel
      key={abuseReportId}
      abuseReportId={abuseReportId}
      onClose={() => updateUrl({ abuseReportId: null })}
    />
  );

  return (
    <Page title={t('admin.abuse.title')} panel={panel}>
      <Group>
        <StatusFilter
          statuses={STATUSES}
          labelKeyPrefix="admin.abuse.filters"
          value={status}
          onChange={(nextStatus) => updateUrl({ status: nextStatus })}
        />
      </Group>
      <PagedTable
        query={abuseReportsQuery}
        columns={columns}
        highlightedId={abuseReportId}
        onRowClick={({ record }) => updateUrl({ abuseReportId: record.id })}
        emptyState={
          <EmptyState
            icon={IoFlagOutline}
            title={t('admin.abuse.emptyTitle')}
            message={t('admin.abuse.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
