import { formatDateTime } from '@mapire/domain/formats';
import { formatUsd } from '@mapire/domain/money';
import { formatItemNames } from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import { IoCubeOutline, IoSearchOutline } from 'react-icons/io5';
import { defineOrderListQuery } from '../../../api/orders.js';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { PagedTable } from '../../../components/PagedTable.jsx';
import { TitleCell } from '../../../components/TitleCell.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { ItemImage } from './ItemImage.jsx';
import { StatusBadge } from './StatusBadge.jsx';

function NoOrders({ filter: { status, number } }) {
  const { t } = useTranslation();
  if (number) {
    return (
      <EmptyState
        icon={IoSearchOutline}
        title={t('orders.noMatchTitle', { number })}
        message={t('orders.noMatchMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={IoCubeOutline}
      title={t(`orders.empty.${status}.title`)}
      message={t(`orders.empty.${status}.message`)}
    />
  );
}

export function OrderTable({ filter, openOrderId, onOpenOrder }) {
  const { t } = useTranslation();
  const now = useNow();
  const query = usePagedQuery(defineOrderListQuery(filter));

  const renderersByColumn = {
    order: (order) => (
      <TitleCell
        leading={<ItemImage item={order.items[0]} />}
        title={order.number}
        subtitle={formatItemNames(order)}
      />
    ),
    buyer: ({ buyer }) => buyer?.fullName ?? t('orders.detail.deletedAccount'),
    createdAt: ({ createdAt }) => formatDateTime(createdAt, now),
    total: ({ totalUsdCents }) => formatUsd(totalUsdCents),
    status: (order) => <StatusBadge order={order} />,
  };
  const columns = Object.entries(renderersByColumn).map(([accessor, render]) => ({
    accessor,
    render,
    title: t(`orders.columns.${accessor}`),
    textAlign: accessor === 'total' ? 'right' : 'left',
  }));

  return (
    <PagedTable
      query={query}
      columns={columns}
      highlightedId={openOrderId}
      onRowClick={({ record }) => onOpenOrder(record.id)}
      emptyState={<NoOrders filter={filter} />}
    />
  );
}
