import { Text } from '@mantine/core';
import { MINUTE_MS } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Page } from '../../components/Page.jsx';
import { PagedTable } from '../../components/PagedTable.jsx';
import { useCallableQuery } from '../../hooks/useCallableQuery.js';
import { useNow } from '../../hooks/useNow.js';
import { buildPaymentColumns } from './components/paymentColumns.jsx';

export function StalledPaymentsPage() {
  const { t } = useTranslation();
  const now = useNow();
  const { data, error, refetch } = useCallableQuery(
    'listStalledPayments',
    {},
    { refetchInterval: MINUTE_MS },
  );
  const { payments, totalCount } = data ?? {};

  return (
    <Page title={t('payments.title')}>
      {totalCount > 0 && (
        <Text size="sm" maw={720}>
          {t('payments.introduction')}
        </Text>
      )}
      <PagedTable
        query={{ data: payments, totalCount, offset: 0, error, refetch }}
        columns={buildPaymentColumns(t, now)}
        emptyState={
          <EmptyState
            icon={IoCheckmarkDoneOutline}
            tone="success"
            title={t('payments.emptyTitle')}
            message={t('payments.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
