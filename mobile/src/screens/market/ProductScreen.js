import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../components/Skeleton';
import { SIZES, SPACING } from '../../constants/theme';
import { useRate } from '../../hooks/useRate';
import { CartButton } from './components/CartButton';
import { ProductDetail } from './components/product/ProductDetail';
import { PurchaseBar } from './components/product/PurchaseBar';
import { useMarketNavigation } from './hooks/useMarketNavigation';
import { useProduct } from './hooks/useProduct';

function ProductSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={5 * SIZES.control} />
      <SkeletonBlock width="70%" height={SPACING.xl} />
      <SkeletonBlock width="55%" height={SPACING.xxl} />
      <SkeletonRow />
      <SkeletonRow />
    </Skeleton>
  );
}

export function ProductScreen({ route }) {
  const { t } = useTranslation();
  const { openMarket } = useMarketNavigation();
  const productQuery = useProduct(route.params.productId);
  const rateQuery = useRate();
  const product = productQuery.data;

  if (product) {
    return (
      <Screen footer={<PurchaseBar product={product} isRateMissing={rateQuery.data === null} />}>
        <ProductDetail product={product} rateQuery={rateQuery} onRefresh={productQuery.refetch} />
      </Screen>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('market.product.title')} actions={<CartButton />} />}>
      <ScrollContent>
        <QueryContent query={productQuery} skeleton={<ProductSkeleton />}>
          {() => (
            <EmptyState
              icon="search-outline"
              title={t('market.product.notFoundTitle')}
              message={t('market.product.notFoundMessage')}
              action={{ label: t('market.browse'), onPress: openMarket }}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
