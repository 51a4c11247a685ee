import { formatAccountContact } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { IoPauseCircleOutline } from 'react-icons/io5';
import { defineSuspendedAccountsQuery } from '../../../api/admin.js';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { PagedTable } from '../../../components/PagedTable.jsx';
import { TitleCell } from '../../../components/TitleCell.jsx';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { useAccountSummaries } from '../hooks/useAccountSummaries.js';
import { useTimeColumn } from '../hooks/useTimeColumn.js';
import { AccountName } from './AccountName.jsx';

export function SuspendedAccountTable({ openUserId, onOpenAccount }) {
  const { t } = useTranslation();
  const accountsQuery = usePagedQuery(defineSuspendedAccountsQuery());
  const summariesQuery = useAccountSummaries(accountsQuery.data?.map(({ id }) => id));

  const columns = [
    {
      accessor: 'id',
      title: t('admin.account.label'),
      render: (account) => (
        <TitleCell
          title={<AccountName summariesQuery={summariesQuery} userId={account.id} />}
          subtitle={formatAccountContact(account)}
        />
      ),
    },
    { accessor: 'suspensionNote', title: t('admin.actions.note') },
    useTimeColumn('suspendedAt'),
  ];

  return (
    <PagedTable
      query={accountsQuery}
      columns={columns}
      highlightedId={openUserId}
      onRowClick={({ record }) => onOpenAccount(record.id)}
      emptyState={
        <EmptyState
          icon={IoPauseCircleOutline}
          title={t('admin.suspensions.emptyTitle')}
          message={t('admin.suspensions.emptyMessage')}
        />
      }
    />
  );
}
