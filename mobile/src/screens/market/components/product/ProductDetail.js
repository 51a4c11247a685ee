import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { defineMerchantsQuery } from '../../../../api/catalogue';
import { AppText } from '../../../../components/AppText';
import { QueryContent } from '../../../../components/QueryContent';
import { ScrollContent } from '../../../../components/Screen';
import { Section } from '../../../../components/Section';
import { SkeletonRowGroup } from '../../../../components/Skeleton';
import { RADII, SIZES, SPACING } from '../../../../constants/theme';
import { useColors } from '../../../../context/ThemeContext';
import { useLiveQuery } from '../../../../hooks/useLiveQuery';
import { useCoverageText } from '../../hooks/useCoverageText';
import { ProductPrice } from '../ProductPrice';
import { RateNotice } from '../RateNotice';
import { FulfilmentOptions } from './FulfilmentOptions';
import { ProductBenefits } from './ProductBenefits';
import { ProductGallery } from './ProductGallery';
import { ProductToolbar } from './ProductToolbar';
import { StockBadge } from './StockBadge';

const GALLERY_HEIGHT_RATIO = 0.38;

export function ProductDetail({ product, rateQuery, onRefresh }) {
  const { t } = useTranslation();
  const colors = useColors();
  const galleryHeight = Math.round(useWindowDimensions().height * GALLERY_HEIGHT_RATIO);
  const [isGalleryVisible, setIsGalleryVisible] = useState(true);
  const merchantsQuery = useLiveQuery(defineMerchantsQuery([product.merchantId]));
  const coverageText = useCoverageText();

  function handleScroll({ nativeEvent }) {
    setIsGalleryVisible(nativeEvent.contentOffset.y < galleryHeight - SIZES.control - RADII.sheet);
  }

  return (
    <>
      <ProductToolbar title={product.name} isOverPhoto={isGalleryVisible} />
      <ScrollContent onRefresh={onRefresh} onScroll={handleScroll} contentStyle={styles.content}>
        <ProductGallery product={product} height={galleryHeight} />
        <View style={[styles.sheet, { backgroundColor: colors.background }]}>
          <View style={styles.summary}>
            <View style={styles.merchantRow}>
              <AppText variant="caption" color="textSecondary" style={styles.merchantName}>
                {merchantsQuery.data?.[0].name}
              </AppText>
              <StockBadge product={product} />
            </View>
            <AppText variant="heading" role="heading">
              {product.name}
            </AppText>
            <ProductPrice product={product} usdToVes={rateQuery.usdToVes} isLarge />
          </View>
          <RateNotice rateQuery={rateQuery} />
          <ProductBenefits product={product} />
          <Section title={t('market.product.description')}>
            <AppText>{product.description}</AppText>
          </Section>
          <Section title={t('market.fulfilment.title')}>
            <QueryContent
              query={merchantsQuery}
              skeleton={<SkeletonRowGroup count={1} />}
              isCompact
            >
              {([merchant]) => (
                <FulfilmentOptions
                  product={product}
                  merchant={merchant}
                  coverageText={coverageText}
                />
              )}
            </QueryContent>
          </Section>
        </View>
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, padding: 0, paddingTop: 0 },
  sheet: {
    gap: SPACING.lg,
    marginTop: -RADII.sheet,
    padding: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  summary: { gap: SPACING.xs },
  merchantRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  merchantName: { flex: 1 },
});
