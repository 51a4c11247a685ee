import { Badge, Button, Group, ThemeIcon } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { formatAccountContact, ROLE_LABELS } from '@mapire/domain/accounts';
import { formatLongDate } from '@mapire/domain/formats';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoPerson } from 'react-icons/io5';
import { defineStaffQuery } from '../../api/admin.js';
import { Page } from '../../components/Page.jsx';
import { PagedTable } from '../../components/PagedTable.jsx';
import { TitleCell } from '../../components/TitleCell.jsx';
import { useNow } from '../../hooks/useNow.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { AddStaffDrawer } from './components/AddStaffDrawer.jsx';
import { EditStaffDrawer } from './components/EditStaffDrawer.jsx';
import { useAccountSummaries } from './hooks/useAccountSummaries.js';

const ROLE_TONES = {
  operator: 'info',
  catalogue_admin: 'orange',
  content_admin: 'pink',
  admin: 'primary',
};

function RoleBadges({ roles }) {
  return (
    <Group gap={6}>
      {roles.map((role) => (
        <Badge key={role} color={ROLE_TONES[role]}>
          {ROLE_LABELS[role]}
        </Badge>
      ))}
    </Group>
  );
}

function MemberCell({ account, fullName }) {
  const avatar = (
    <ThemeIcon variant="light" color={ROLE_TONES[account.roles.at(-1)]} size={40} radius="xl">
      <IoPerson aria-hidden size={20} />
    </ThemeIcon>
  );
  return <TitleCell leading={avatar} title={formatAccountContact(account)} subtitle={fullName} />;
}

export function StaffPage() {
  const { t } = useTranslation();
  const now = useNow();
  const staffQuery = usePagedQuery(defineStaffQuery());
  const summaries = useAccountSummaries(staffQuery.data?.map(({ id }) => id)).data;
  const [isAdding, addDrawer] = useDisclosure();
  const [editedAccount, setEditedAccount] = useState(null);

  const columns = [
    {
      accessor: 'email',
      title: t('admin.staff.member'),
      render: (account) => (
        <MemberCell account={account} fullName={summaries?.[account.id]?.fullName} />
      ),
    },
    {
      accessor: 'roles',
      title: t('admin.staff.roles'),
      render: ({ roles }) => <RoleBadges roles={roles} />,
    },
    {
      accessor: 'rolesUpdatedAt',
      title: t('admin.staff.since'),
      render: ({ rolesUpdatedAt, createdAt }) => formatLongDate(rolesUpdatedAt ?? createdAt, now),
    },
  ];

  return (
    <Page
      title={t('admin.staff.title')}
      actions={
        <Button leftSection={<IoAdd size={18} />} onClick={addDrawer.open}>
          {t('admin.staff.add')}
        </Button>
      }
    >
      <PagedTable
        query={staffQuery}
        columns={columns}
        highlightedId={editedAccount?.id}
        onRowClick={({ record }) => setEditedAccount(record)}
      />
      {isAdding && <AddStaffDrawer onClose={addDrawer.close} />}
      {editedAccount && (
        <EditStaffDrawer account={editedAccount} onClose={() => setEditedAccount(null)} />
      )}
    </Page>
  );
}
