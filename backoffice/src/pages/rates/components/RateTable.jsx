import { Badge, Group, Text } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { formatDateTime } from '@mapire/domain/formats';
import { formatRate } from '@mapire/domain/money';
import { getCaracasDate } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import { IoTrendingUp } from 'react-icons/io5';
import { RATE_HISTORY_QUERY } from '../../../api/payments.js';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { PagedTable } from '../../../components/PagedTable.jsx';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { formatValueDate } from '../formatValueDate.js';

export function RateTable({ dateInForce, now }) {
  const { t } = useTranslation();
  const historyQuery = usePagedQuery(RATE_HISTORY_QUERY);

  const renderDate = ({ date }) => (
    <Group gap="sm">
      <Text size="sm" fw={600}>
        {upperFirst(formatValueDate(date, now))}
      </Text>
      {date === dateInForce && <Badge color="success">{t('rates.marks.inForce')}</Badge>}
      {date > getCaracasDate(now) && <Badge color="info">{t('rates.marks.upcoming')}</Badge>}
    </Group>
  );

  const columns = [
    { accessor: 'date', title: t('rates.valueDate'), render: renderDate },
    { accessor: 'usdToVes', title: t('rates.rate'), render: (rate) => formatRate(rate.usdToVes) },
    {
      accessor: 'source',
      title: t('rates.origin'),
      render: (rate) => t(`rates.sources.${rate.source}`),
    },
    {
      accessor: 'fetchedAt',
      title: t('rates.updatedAt'),
      render: (rate) => formatDateTime(rate.fetchedAt, now),
    },
  ];
  const emptyState = (
    <EmptyState
      icon={IoTrendingUp}
      title={t('rates.emptyTitle')}
      message={t('rates.emptyMessage')}
    />
  );

  return (
    <PagedTable
      query={historyQuery}
      columns={columns}
      emptyState={emptyState}
      verticalSpacing="sm"
    />
  );
}
