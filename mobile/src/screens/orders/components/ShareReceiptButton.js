import { formatNumericDate, formatTime } from '@mapire/domain/formats';
import { formatUsd, formatVes } from '@mapire/domain/money';
import {
  calculateOwedAmount,
  formatOrderTitle,
  getOrderStatusBadge,
  listBreakdownRows,
  listPaymentRows,
  listRefundRows,
} from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useDependencies } from '../../../context/DependenciesContext';

function formatRow({ label, value, caption }) {
  return caption ? `${label}: ${value} (${caption})` : `${label}: ${value}`;
}

function formatItem({ qty, name, merchantName, lineTotalUsdCents }) {
  return `${qty} × ${name}, ${merchantName}: ${formatUsd(lineTotalUsdCents)}`;
}

function listClosingLines(t, order) {
  if (order.refund)
    return [t('orders.refund.title'), ...listRefundRows(order.refund).map(formatRow)];
  const owedUsdCents = calculateOwedAmount(order);
  return owedUsdCents > 0 ? [t('orders.receipt.owed', { amount: formatUsd(owedUsdCents) })] : [];
}

// The receipt leaves the phone, so it holds neither the address nor the buyer's name.
function buildReceiptText(t, order) {
  const paidAt = order.statusTimes.paid;
  const totalRow = {
    label: t('orders.total'),
    value: formatUsd(order.totalUsdCents),
    caption: formatVes(order.totalVesCents),
  };
  const paragraphs = [
    [
      t('orders.receipt.heading'),
      `${formatOrderTitle(order)} · ${getOrderStatusBadge(order).label}`,
      `${formatNumericDate(paidAt)}, ${formatTime(paidAt)}`,
    ],
    order.items.map(formatItem),
    [...listBreakdownRows(order), totalRow].map(formatRow),
    listPaymentRows(order).map(formatRow),
    listClosingLines(t, order),
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

export function ShareReceiptButton({ order }) {
  const { t } = useTranslation();
  const { device, reportError } = useDependencies();
  const shareReceipt = () =>
    device.sharing.shareText(buildReceiptText(t, order)).catch(reportError);
  return (
    <IconButton
      icon="share-social-outline"
      label={t('orders.receipt.share')}
      onPress={shareReceipt}
    />
  );
}
