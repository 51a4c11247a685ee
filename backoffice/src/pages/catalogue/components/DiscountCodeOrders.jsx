import { Anchor, Badge, Stack, Text, Title } from '@mantine/core';
import { formatDateTime } from '@mapire/domain/formats';
import { formatUsd } from '@mapire/domain/money';
import { getOrderStatusBadge } from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { defineDiscountCodeOrdersQuery } from '../../../api/catalogue.js';
import { PagedTable } from '../../../components/PagedTable.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';

function renderStatus(order) {
  const { label, tone } = getOrderStatusBadge(order);
  return <Badge color={tone}>{label}</Badge>;
}

export function DiscountCodeOrders({ code }) {
  const { t } = useTranslation();
  const now = useNow();
  const ordersQuery = usePagedQuery(defineDiscountCodeOrdersQuery(code));

  const columns = [
    {
      accessor: 'number',
      title: t('catalogue.codes.orders.order'),
      render: ({ id, number, createdAt }) => (
        <>
          <Anchor component={Link} to={`/orders?orderId=${id}`} size="sm" fw={600}>
            {number}
          </Anchor>
          <Text size="xs" c="dimmed">
            {formatDateTime(createdAt, now)}
          </Text>
        </>
      ),
    },
    {
      accessor: 'discountUsdCents',
      title: t('catalogue.codes.orders.discount'),
      textAlign: 'right',
      render: ({ discountUsdCents }) => formatUsd(discountUsdCents),
    },
    { accessor: 'status', title: t('catalogue.status'), render: renderStatus },
  ];

  return (
    <Stack gap="xs" mt="xs">
      <Title order={3}>{t('catalogue.codes.orders.title')}</Title>
      <PagedTable
        query={ordersQuery}
        columns={columns}
        // Inside the drawer, the default of 100% would push the pagination out of the card.
        height="auto"
        emptyState={
          <Text size="sm" c="dimmed" p="md">
            {t('catalogue.codes.orders.empty')}
          </Text>
        }
      />
    </Stack>
  );
}
