import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { CheckoutForm } from './components/CheckoutForm';
import { ConfirmBar } from './components/ConfirmBar';
import { useCheckout } from './hooks/useCheckout';

export function CheckoutScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { cartQuery, checkout } = useCheckout(route.params);

  const emptyState = (
    <EmptyState
      icon="cart-outline"
      title={t('checkout.emptyTitle')}
      message={t('checkout.emptyMessage')}
      action={{
        label: t('orders.openMarket'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Market' }),
      }}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('checkout.title')} />}
      footer={checkout && <ConfirmBar checkout={checkout} />}
      offlineMessage={t('payments.offline')}
    >
      <ScrollContent>
        <QueryContent query={cartQuery} skeleton={<SkeletonCards count={4} />}>
          {() => (checkout ? <CheckoutForm checkout={checkout} /> : emptyState)}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
