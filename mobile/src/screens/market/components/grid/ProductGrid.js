import { parseSearchTerms } from '@mapire/domain/catalogue';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../../../components/Banner';
import { PagedList } from '../../../../components/PagedList';
import { SPACING } from '../../../../constants/theme';
import { useRate } from '../../../../hooks/useRate';
import { useCoverageText } from '../../hooks/useCoverageText';
import { useProductList } from '../../hooks/useProductList';
import { RateNotice } from '../RateNotice';
import { ProductCard } from './ProductCard';
import { ProductGridSkeleton } from './ProductGridSkeleton';

// At a font scale of 1. Larger text needs wider, and so fewer, columns.
const MIN_COLUMN_WIDTH = 150;

// FlashList gives each column the same width, so the cells share the gaps between them.
function getCellPadding(columnIndex, columnCount) {
  return {
    paddingLeft: (SPACING.md * columnIndex) / columnCount,
    paddingRight: (SPACING.md * (columnCount - 1 - columnIndex)) / columnCount,
  };
}

export function ProductGrid({ filter, searchText, emptyState }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const searchTerms = parseSearchTerms(searchText);
  const { query, products } = useProductList(filter, searchTerms);
  const coverageText = useCoverageText();
  const rateQuery = useRate();
  const { usdToVes } = rateQuery;
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));

  const renderProduct = useCallback(
    ({ item, index }) => (
      <View style={[styles.cell, getCellPadding(index % columnCount, columnCount)]}>
        <ProductCard product={item} usdToVes={usdToVes} />
      </View>
    ),
    [columnCount, usdToVes],
  );

  const offersDelivery = searchText === '' && filter !== 'services' && products?.length !== 0;
  const header = (
    <View style={styles.header}>
      {coverageText && offersDelivery && (
        <Banner
          tone="success"
          icon="bicycle"
          title={t('market.delivery.title')}
          message={coverageText}
        />
      )}
      <RateNotice rateQuery={rateQuery} />
    </View>
  );

  return (
    <PagedList
      key={[filter, ...searchTerms].join(' ')}
      query={query}
      items={products}
      numColumns={columnCount}
      renderItem={renderProduct}
      keyboardDismissMode="on-drag"
      header={header}
      skeleton={<ProductGridSkeleton columnCount={columnCount} />}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  cell: { flexGrow: 1 },
});
