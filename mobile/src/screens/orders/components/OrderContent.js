import { formatDateTime } from '@mapire/domain/formats';
import {
  canCancelOrder,
  isOrderPaid,
  listDestinations,
  listPaymentRows,
} from '@mapire/domain/orders';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { FULFILMENT_ICONS } from '../../../components/orders/fulfilmentIcons';
import { OrderBreakdown } from '../../../components/orders/OrderBreakdown';
import { RewardsBanner } from '../../../components/orders/RewardsBanner';
import { PushPrompt } from '../../../components/PushPrompt';
import { Section } from '../../../components/Section';
import { useIsSuspended } from '../../../hooks/useIsSuspended';
import { BuyAgainButton } from './BuyAgainButton';
import { CancelOrderButton } from './CancelOrderButton';
import { InstalmentSection } from './InstalmentSection';
import { RefundSection } from './RefundSection';

export function OrderContent({ order, usdToVes, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSuspended = useIsSuspended();
  const isPaid = isOrderPaid(order);
  const openProduct = ({ productId }) => navigation.push('Product', { productId });

  return (
    <>
      {order.refund && <RefundSection order={order} />}
      {isPaid && order.financed && (
        <InstalmentSection order={order} usdToVes={usdToVes} now={now} />
      )}
      <Section title={t('orders.purchase')}>
        <OrderBreakdown
          order={order}
          paymentRows={listPaymentRows(order)}
          onOpenItem={isSuspended ? undefined : openProduct}
        />
        <RowGroup>
          {listDestinations(order).map(({ fulfilment, title, subtitle }) => (
            <ListRow
              key={title}
              icon={FULFILMENT_ICONS[fulfilment]}
              title={title}
              subtitle={subtitle}
            />
          ))}
          <ListRow
            icon="time-outline"
            title={formatDateTime(order.createdAt, now)}
            subtitle={t('orders.purchaseDate')}
          />
        </RowGroup>
      </Section>
      {isPaid && <RewardsBanner order={order} />}
      {isPaid && order.isOpen && !isSuspended && <PushPrompt message={t('orders.pushPrompt')} />}
      {canCancelOrder(order) && <CancelOrderButton order={order} />}
      {!order.isOpen && !isSuspended && <BuyAgainButton order={order} />}
    </>
  );
}
