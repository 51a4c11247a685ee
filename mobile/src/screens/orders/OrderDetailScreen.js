import { buildOrderLink, formatOrderTitle } from '@mapire/domain/orders';
import { MINUTE_MS, SECOND_MS } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsSuspended } from '../../hooks/useIsSuspended';
import { useMarkReadWhileFocused } from '../../hooks/useMarkReadWhileFocused';
import { useRate } from '../../hooks/useRate';
import { useServerNow } from '../../hooks/useServerNow';
import { OrderContent } from './components/OrderContent';
import { PayOrderSheet } from './components/PayOrderSheet';
import { ShareReceiptButton } from './components/ShareReceiptButton';
import { StatusCard } from './components/StatusCard';
import { getOrderStage } from './getOrderStage';
import { useOrder } from './hooks/useOrder';

/** `route.params.isPaid` is set by the reply to a payment, which can precede the order's snapshot. */
export function OrderDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderId, isPaid } = route.params;
  const orderQuery = useOrder(orderId);
  const hasPaidSnapshot = Boolean(orderQuery.data) && orderQuery.data.status !== 'pending_payment';
  // The parameters of a deep link are strings, so a link cannot claim a payment.
  const isSnapshotStale = isPaid === true && !hasPaidSnapshot;
  const order = isSnapshotStale ? undefined : orderQuery.data;
  const isUnpaid = order?.status === 'pending_payment';
  const now = useServerNow(isUnpaid ? SECOND_MS : MINUTE_MS);
  const { usdToVes } = useRate();
  const paymentSheet = useDisclosure();
  const isSuspended = useIsSuspended();
  const canRetryPayment = isUnpaid && !isSuspended && getOrderStage(order, now) === 'declined';
  useMarkReadWhileFocused(buildOrderLink(orderId));

  function renderOrder() {
    if (!order) {
      return (
        <EmptyState
          icon="search-outline"
          title={t('orders.notFoundTitle')}
          message={t('orders.notFoundMessage')}
          action={{ label: t('orders.viewOrders'), onPress: () => navigation.popTo('Orders') }}
        />
      );
    }
    return (
      <>
        <StatusCard order={order} now={now} />
        <PayOrderSheet
          order={order}
          usdToVes={usdToVes}
          sheet={paymentSheet}
          onPaid={() => navigation.setParams({ isPaid: true })}
        />
        <OrderContent order={order} usdToVes={usdToVes} now={now} />
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={order ? formatOrderTitle(order) : t('orders.fallbackTitle')}
          actions={Boolean(order?.statusTimes.paid) && <ShareReceiptButton order={order} />}
        />
      }
      footer={
        canRetryPayment && (
          <Button
            icon="card-outline"
            label={t('orders.retry.action')}
            isDisabled={!usdToVes}
            onPress={paymentSheet.open}
          />
        )
      }
    >
      <ScrollContent onRefresh={orderQuery.refetch}>
        {isSnapshotStale && (
          <Banner
            tone="success"
            icon="checkmark-circle"
            title={t('orders.paidNotice.title')}
            message={t('orders.paidNotice.message')}
          />
        )}
        <QueryContent query={{ ...orderQuery, data: order }} skeleton={<SkeletonCards count={3} />}>
          {renderOrder}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
