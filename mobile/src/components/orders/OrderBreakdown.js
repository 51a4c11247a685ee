import { formatUsd, formatVes } from '@mapire/domain/money';
import { listBreakdownRows } from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../AppText';
import { Card, Divider } from '../Card';
import { ListRow } from '../ListRow';
import { SummaryRow } from '../SummaryRow';
import { ItemPhoto } from './ItemPhoto';
import { SummaryRows } from './SummaryRows';

function ItemRow({ item, onOpen }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <ListRow
      leading={<ItemPhoto item={item} />}
      title={item.name}
      subtitle={`${t('orders.unitCount', { count: item.qty })} · ${item.merchantName}`}
      trailing={
        <AppText weight="semibold" isNumeric style={hasLargeText && styles.wrappedAmount}>
          {formatUsd(item.lineTotalUsdCents)}
        </AppText>
      }
      onPress={onOpen && (() => onOpen(item))}
      style={styles.itemRow}
    />
  );
}

/** The items and amounts of a placed or previewed order, then the `paymentRows` that cover them. */
export function OrderBreakdown({ order, paymentRows, onOpenItem }) {
  const { t } = useTranslation();
  return (
    <Card>
      {order.items.map((item) => (
        <ItemRow key={item.productId} item={item} onOpen={onOpenItem} />
      ))}
      <Divider />
      <SummaryRows rows={listBreakdownRows(order)} />
      <SummaryRow
        isTotal
        label={t('orders.total')}
        caption={order.totalVesCents !== null && formatVes(order.totalVesCents)}
        value={formatUsd(order.totalUsdCents)}
      />
      {paymentRows.length > 0 && <Divider />}
      <SummaryRows rows={paymentRows} />
    </Card>
  );
}

const styles = StyleSheet.create({
  itemRow: { paddingHorizontal: 0, paddingVertical: 0 },
  wrappedAmount: { width: '100%', textAlign: 'right' },
});
