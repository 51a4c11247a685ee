import { summarizeCart } from '@mapire/domain/catalogue';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { RewardsBanner } from '../../components/orders/RewardsBanner';
import { LoadError } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsOffline } from '../../context/NetworkContext';
import { useCartLines } from '../../hooks/useCart';
import { useRate } from '../../hooks/useRate';
import { CartFooter } from './components/cart/CartFooter';
import { CartRow } from './components/cart/CartRow';
import { RateNotice } from './components/RateNotice';
import { useMarketNavigation } from './hooks/useMarketNavigation';

export function CartScreen() {
  const { t } = useTranslation();
  const { openMarket } = useMarketNavigation();
  const { data: lines, error, refetch } = useCartLines();
  const rateQuery = useRate();
  const isOffline = useIsOffline();
  const header = <ScreenHeader title={t('cart.title')} />;

  if (lines.length === 0) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <EmptyState
            icon="cart-outline"
            title={t('cart.emptyTitle')}
            message={t('cart.emptyMessage')}
            action={{ label: t('market.browse'), onPress: openMarket }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const summary = summarizeCart(lines, rateQuery.usdToVes);
  return (
    <Screen
      header={header}
      offlineMessage={t('cart.offlineMessage')}
      footer={<CartFooter summary={summary} isRateMissing={rateQuery.data === null} />}
    >
      <ScrollContent onRefresh={refetch}>
        {error && !isOffline && <LoadError error={error} onRetry={refetch} isCompact />}
        <RateNotice rateQuery={rateQuery} />
        <RowGroup>
          {lines.map((line) => (
            <CartRow key={line.productId} {...line} usdToVes={rateQuery.usdToVes} />
          ))}
        </RowGroup>
        <RewardsBanner order={summary} />
        <Button variant="plain" label={t('cart.keepShopping')} onPress={openMarket} />
      </ScrollContent>
    </Screen>
  );
}
