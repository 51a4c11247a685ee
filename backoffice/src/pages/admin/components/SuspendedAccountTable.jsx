import { Text } from '@mantine/core';
import { formatAccountContact } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { IoChatboxEllipsesOutline, IoPauseCircleOutline } from 'react-icons/io5';
import { defineOpenAppealsQuery, defineSuspendedAccountsQuery } from '../../../api/admin.js';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { PagedTable } from '../../../components/PagedTable.jsx';
import { TitleCell } from '../../../components/TitleCell.jsx';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { useAccountSummaries } from '../hooks/useAccountSummaries.js';
import { useTimeColumn } from '../hooks/useTimeColumn.js';
import { AccountName } from './AccountName.jsx';

const LISTS = {
  appeals: {
    defineQuery: defineOpenAppealsQuery,
    getText: ({ appeal }) => appeal.text,
    timeField: 'appealedAt',
    emptyIcon: IoChatboxEllipsesOutline,
  },
  suspensions: {
    defineQuery: defineSuspendedAccountsQuery,
    getText: ({ suspensionNote }) => suspensionNote,
    timeField: 'suspendedAt',
    emptyIcon: IoPauseCircleOutline,
  },
};

/** `listName` is "suspensions" for all suspended accounts, or "appeals" for those with an open one. */
export function SuspendedAccountTable({ listName, openUserId, onOpenAccount }) {
  const { t } = useTranslation();
  const { defineQuery, getText, timeField, emptyIcon } = LISTS[listName];
  const accountsQuery = usePagedQuery(defineQuery());
  const summariesQuery = useAccountSummaries(accountsQuery.data?.map(({ id }) => id));

  const columns = [
    {
      accessor: 'id',
      title: t('admin.account.label'),
      width: '30%',
      render: (account) => (
        <TitleCell
          title={<AccountName summariesQuery={summariesQuery} userId={account.id} />}
          subtitle={formatAccountContact(account)}
        />
      ),
    },
    {
      accessor: 'text',
      title: t(`admin.${listName}.text`),
      render: (account) => (
        <Text size="sm" lineClamp={2} style={{ overflowWrap: 'anywhere' }}>
          {getText(account)}
        </Text>
      ),
    },
    useTimeColumn(timeField),
  ];

  return (
    <PagedTable
      query={accountsQuery}
      columns={columns}
      highlightedId={openUserId}
      onRowClick={({ record }) => onOpenAccount(record.id)}
      emptyState={
        <EmptyState
          icon={emptyIcon}
          title={t(`admin.${listName}.emptyTitle`)}
          message={t(`admin.${listName}.emptyMessage`)}
        />
      }
    />
  );
}
