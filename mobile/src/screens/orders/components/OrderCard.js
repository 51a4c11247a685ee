import { formatRelativeDay } from '@mapire/domain/formats';
import { formatUsd } from '@mapire/domain/money';
import {
  countPaidInstalments,
  formatItemNames,
  formatOrderTitle,
  FULFILMENT_LABELS,
  getOrderStatusBadge,
  isOrderPaid,
} from '@mapire/domain/orders';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ItemPhoto } from '../../../components/orders/ItemPhoto';
import { SPACING } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useNow } from '../../../hooks/useNow';

export const OrderCard = memo(function OrderCard({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const day = formatRelativeDay(order.createdAt, useNow());
  const badge = getOrderStatusBadge(order);
  const itemNames = formatItemNames(order);
  const total = formatUsd(order.totalUsdCents);

  return (
    <Card
      aria-label={[itemNames, formatOrderTitle(order), badge.label, total].join(', ')}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <View style={styles.header}>
        {!hasLargeText && <ItemPhoto item={order.items[0]} />}
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {itemNames}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {[order.number, day, FULFILMENT_LABELS[order.fulfilment]].join(' · ')}
          </AppText>
        </View>
      </View>
      <View style={styles.footer}>
        <Badge {...badge} />
        {order.financed && isOrderPaid(order) && (
          <Badge
            icon="calendar-outline"
            label={t('orders.instalments.paidCount', {
              paidCount: countPaidInstalments(order),
              count: order.instalmentCount,
            })}
          />
        )}
        <AppText variant="rowTitle" weight="bold" isNumeric style={styles.total}>
          {total}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  total: { marginLeft: 'auto' },
});
