import { Alert, Button, Group, Title } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoInformationCircleOutline } from 'react-icons/io5';
import { Page } from '../../components/Page.jsx';
import { useIsProviderAvailable } from '../../hooks/useIsProviderAvailable.js';
import { BillerForm } from './components/BillerForm.jsx';
import { BillerTable } from './components/BillerTable.jsx';
import { OperatorCards } from './components/OperatorCards.jsx';

function SectionHeader({ title, providerName, children }) {
  const { t } = useTranslation();
  const hasProvider = useIsProviderAvailable(providerName);
  return (
    <>
      <Group justify="space-between" mt="xs">
        <Title order={2}>{title}</Title>
        {children}
      </Group>
      {!hasProvider && (
        <Alert color="neutral" icon={<IoInformationCircleOutline size={20} />}>
          {t('billers.noProvider')}
        </Alert>
      )}
    </>
  );
}

export function ServicePaymentsPage() {
  const { t } = useTranslation();
  // A new biller has no `id`.
  const [editedBiller, setEditedBiller] = useState(null);

  return (
    <Page title={t('billers.pageTitle')}>
      <SectionHeader title={t('billers.topups.title')} providerName="topupProvider" />
      <OperatorCards />
      <SectionHeader title={t('billers.title')} providerName="billProvider">
        <Button leftSection={<IoAdd size={18} />} onClick={() => setEditedBiller({})}>
          {t('billers.add')}
        </Button>
      </SectionHeader>
      <BillerTable editedBillerId={editedBiller?.id} onEdit={setEditedBiller} />
      {editedBiller && <BillerForm biller={editedBiller} onClose={() => setEditedBiller(null)} />}
    </Page>
  );
}
