import { Divider, Group, Text, ThemeIcon } from '@mantine/core';
import { formatContact } from '@mapire/domain/accounts';
import { formatDateTime } from '@mapire/domain/formats';
import { formatUsd } from '@mapire/domain/money';
import {
  calculateOwedAmount,
  countPaidInstalments,
  getOrderStatusBadge,
  isOrderPaid,
  listBreakdownRows,
  listDestinations,
  listPaymentRows,
  listRefundRows,
  ORDER_STATUSES,
} from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import {
  IoBaseballOutline,
  IoBicycleOutline,
  IoPersonOutline,
  IoStorefrontOutline,
} from 'react-icons/io5';
import { useNow } from '../../../hooks/useNow.js';
import { AmountRows } from './AmountRows.jsx';
import { ItemImage } from './ItemImage.jsx';

const FULFILMENT_ICONS = {
  delivery: IoBicycleOutline,
  pickup: IoStorefrontOutline,
  stadium: IoBaseballOutline,
};

function FactRow({ icon: Icon, leading, title, subtitle, value }) {
  return (
    <Group gap="sm" wrap="nowrap">
      {leading ?? (
        <ThemeIcon variant="light" color="primary" size={40}>
          <Icon aria-hidden size={20} />
        </ThemeIcon>
      )}
      <Text size="sm" fw={600} lh="xs" flex={1}>
        {title}
        <Text span display="block" size="xs" fw={400} c="dimmed">
          {subtitle}
        </Text>
      </Text>
      {value && (
        <Text size="sm" fw={600}>
          {value}
        </Text>
      )}
    </Group>
  );
}

function listAmountRows(t, order) {
  const { financed, instalmentCount, totalUsdCents } = order;
  const paidCount = countPaidInstalments(order);
  const owedRow = {
    label: t('orders.detail.owed'),
    caption: t('orders.detail.paidInstalments', { paidCount, instalmentCount }),
    value: formatUsd(calculateOwedAmount(order)),
  };
  return [
    ...listBreakdownRows(order),
    { label: t('orders.columns.total'), value: formatUsd(totalUsdCents), isTotal: true },
    ...listPaymentRows(order),
    ...(financed && isOrderPaid(order) ? [owedRow] : []),
  ];
}

function listHistoryRows(t, order, now) {
  const statusRows = Object.keys(ORDER_STATUSES)
    .filter((status) => order.statusTimes[status])
    .map((status) => ({
      label: getOrderStatusBadge({ ...order, status }).label,
      caption:
        status === 'refunded' &&
        order.refundNote &&
        t('orders.refund.savedNote', { note: order.refundNote }),
      value: formatDateTime(order.statusTimes[status], now),
    }));
  return [
    { label: t('orders.detail.created'), value: formatDateTime(order.createdAt, now) },
    ...statusRows,
  ];
}

export function OrderFacts({ order }) {
  const { t } = useTranslation();
  const now = useNow();
  const { buyer, items, refund } = order;
  const refundRows = refund ? listRefundRows(refund) : [];

  return (
    <>
      <FactRow
        icon={IoPersonOutline}
        title={buyer?.fullName ?? t('orders.detail.deletedAccount')}
        subtitle={buyer?.contact && formatContact(buyer.contact)}
      />
      {listDestinations(order).map(({ fulfilment, title, subtitle }) => (
        <FactRow
          key={title}
          icon={FULFILMENT_ICONS[fulfilment]}
          title={title}
          subtitle={subtitle}
        />
      ))}
      <Divider label={t('orders.detail.items')} labelPosition="left" />
      {items.map((item) => (
        <FactRow
          key={item.productId}
          leading={<ItemImage item={item} />}
          title={`${item.qty} × ${item.name}`}
          subtitle={item.merchantName}
          value={formatUsd(item.lineTotalUsdCents)}
        />
      ))}
      <Divider label={t('orders.detail.payment')} labelPosition="left" />
      <AmountRows rows={listAmountRows(t, order)} />
      {refundRows.length > 0 && (
        <>
          <Divider label={t('orders.refund.heading')} labelPosition="left" />
          <AmountRows rows={refundRows} />
        </>
      )}
      <Divider label={t('orders.detail.history')} labelPosition="left" />
      <AmountRows rows={listHistoryRows(t, order, now)} />
    </>
  );
}
