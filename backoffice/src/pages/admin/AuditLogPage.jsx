import { Group, Text } from '@mantine/core';
import { formatAccountContact } from '@mapire/domain/accounts';
import { AUDIT_ACTION_LABELS, describeAuditDetails } from '@mapire/domain/admin';
import { idSchema } from '@mapire/domain/schemas';
import { useTranslation } from 'react-i18next';
import { IoReaderOutline } from 'react-icons/io5';
import { z } from 'zod';
import { defineAuditLogQuery, defineStaffQuery } from '../../api/admin.js';
import { EmptyState } from '../../components/EmptyState.jsx';
import { FilterSelect } from '../../components/FilterSelect.jsx';
import { Page } from '../../components/Page.jsx';
import { PagedTable } from '../../components/PagedTable.jsx';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useUrlState } from '../../hooks/useUrlState.js';
import { AccountName } from './components/AccountName.jsx';
import { useAccountSummaries } from './hooks/useAccountSummaries.js';
import { useTimeColumn } from './hooks/useTimeColumn.js';

const MAX_STAFF_OPTION_COUNT = 200;

const ACTION_OPTIONS = Object.entries(AUDIT_ACTION_LABELS).map(([value, label]) => ({
  value,
  label,
}));

const urlSchema = z.object({
  action: z.enum(Object.keys(AUDIT_ACTION_LABELS)).catch(null),
  actorId: idSchema.catch(null),
});

const getTargetUserId = ({ targetPath }) => /^accounts\/(.+)$/.exec(targetPath)?.[1];

function AuditFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const { data: staff = [] } = usePagedQuery({
    ...defineStaffQuery(),
    pageSize: MAX_STAFF_OPTION_COUNT,
  });

  return (
    <Group gap="xs">
      <FilterSelect
        label={t('admin.audit.action')}
        data={ACTION_OPTIONS}
        value={filters.action}
        onChange={(action) => onChange({ action })}
      />
      <FilterSelect
        label={t('admin.audit.actor')}
        data={staff.map((account) => ({ value: account.id, label: formatAccountContact(account) }))}
        value={filters.actorId}
        onChange={(actorId) => onChange({ actorId })}
      />
    </Group>
  );
}

function ActionCell({ record, summariesQuery }) {
  const { t } = useTranslation();
  const targetUserId = getTargetUserId(record);
  const details = describeAuditDetails(record);

  return (
    <>
      <Text size="sm" fw={600}>
        {AUDIT_ACTION_LABELS[record.action] ?? t('admin.audit.unknownAction')}
      </Text>
      <Text size="xs" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
        {targetUserId && <AccountName summariesQuery={summariesQuery} userId={targetUserId} />}
        {targetUserId && details && ' · '}
        {details}
      </Text>
    </>
  );
}

export function AuditLogPage() {
  const { t } = useTranslation();
  const [filters, updateUrl] = useUrlState(urlSchema);
  const recordsQuery = usePagedQuery(defineAuditLogQuery(filters));
  const summariesQuery = useAccountSummaries(
    recordsQuery.data?.flatMap((record) => [record.actorId, getTargetUserId(record)]),
  );

  const columns = [
    {
      accessor: 'action',
      title: t('admin.audit.action'),
      render: (record) => <ActionCell record={record} summariesQuery={summariesQuery} />,
    },
    {
      accessor: 'actorId',
      title: t('admin.audit.actor'),
      noWrap: true,
      render: ({ actorId }) =>
        actorId ? (
          <AccountName summariesQuery={summariesQuery} userId={actorId} />
        ) : (
          t('admin.audit.script')
        ),
    },
    useTimeColumn(),
  ];

  return (
    <Page title={t('admin.audit.title')}>
      <AuditFilters filters={filters} onChange={updateUrl} />
      <PagedTable
        query={recordsQuery}
        columns={columns}
        emptyState={
          <EmptyState
            icon={IoReaderOutline}
            title={t('admin.audit.emptyTitle')}
            message={t('admin.audit.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
