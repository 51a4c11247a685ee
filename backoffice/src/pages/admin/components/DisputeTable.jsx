import { Button, Group, Text } from '@mantine/core';
import { formatContact, formatNationalId } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { IoIdCardOutline } from 'react-icons/io5';
import { defineDisputesQuery } from '../../../api/admin.js';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { PagedTable } from '../../../components/PagedTable.jsx';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { useTimeColumn } from '../hooks/useTimeColumn.js';
import { AccountActionButton } from './AccountActionButton.jsx';

export function DisputeTable({ onFindHolder }) {
  const { t } = useTranslation();
  const disputesQuery = usePagedQuery(defineDisputesQuery());

  const columns = [
    {
      accessor: 'fullName',
      title: t('admin.disputes.claimant'),
      render: ({ fullName, contact }) => (
        <>
          <Text size="sm" fw={600}>
            {fullName}
          </Text>
          <Text size="xs" c="dimmed">
            {formatContact(contact)}
          </Text>
        </>
      ),
    },
    {
      accessor: 'nationalId',
      title: t('admin.disputes.nationalId'),
      noWrap: true,
      render: ({ nationalId }) => formatNationalId(nationalId),
    },
    useTimeColumn(),
    {
      accessor: 'actions',
      title: t('admin.actions.column'),
      textAlign: 'right',
      render: ({ userId, nationalId }) => (
        <Group gap="xs" justify="flex-end">
          <AccountActionButton
            variant="subtle"
            functionName="dismissNationalIdDispute"
            input={{ userId }}
          />
          <Button variant="light" onClick={() => onFindHolder(nationalId)}>
            {t('admin.disputes.findHolder')}
          </Button>
        </Group>
      ),
    },
  ];

  return (
    <PagedTable
      query={disputesQuery}
      columns={columns}
      emptyState={
        <EmptyState
          icon={IoIdCardOutline}
          title={t('admin.disputes.emptyTitle')}
          message={t('admin.disputes.emptyMessage')}
        />
      }
    />
  );
}
