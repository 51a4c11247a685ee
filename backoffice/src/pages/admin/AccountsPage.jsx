import { Title } from '@mantine/core';
import { parseNationalId } from '@mapire/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorAlert } from '../../components/ErrorAlert.jsx';
import { Page } from '../../components/Page.jsx';
import { useCallable } from '../../hooks/useCallable.js';
import { AccountPanel } from './components/AccountPanel.jsx';
import { AccountSearchForm } from './components/AccountSearchForm.jsx';
import { DisputeTable } from './components/DisputeTable.jsx';
import { SuspendedAccountTable } from './components/SuspendedAccountTable.jsx';

export function AccountsPage() {
  const { t } = useTranslation();
  // Not in the URL, because the browser's history would keep the cédula.
  const [selection, setSelection] = useState(null);
  // A new key remounts the panel, which loads the account again even if it was already open.
  const openAccount = (userId, nationalId) =>
    setSelection({ userId, nationalId, panelKey: crypto.randomUUID() });
  const search = useCallable('findAccount', {
    onSuccess: ({ userId }, { identifier }) => openAccount(userId, parseNationalId(identifier)),
  });
  const findAccount = (identifier) => search.mutate({ identifier });
  const selectionProps = { openUserId: selection?.userId, onOpenAccount: openAccount };

  const panel = selection && (
    <AccountPanel
      key={selection.panelKey}
      userId={selection.userId}
      nationalId={selection.nationalId}
      onClose={() => setSelection(null)}
    />
  );

  return (
    <Page
      title={t('admin.accounts.title')}
      actions={<AccountSearchForm isBusy={search.isPending} onSearch={findAccount} />}
      panel={panel}
    >
      <ErrorAlert error={search.error} />
      <Title order={2}>{t('admin.disputes.title')}</Title>
      <DisputeTable onFindHolder={findAccount} />
      <Title order={2} mt="sm">
        {t('admin.appeals.title')}
      </Title>
      <SuspendedAccountTable listName="appeals" {...selectionProps} />
      <Title order={2} mt="sm">
        {t('admin.suspensions.title')}
      </Title>
      <SuspendedAccountTable listName="suspensions" {...selectionProps} />
    </Page>
  );
}
