import { getAvailability, getThumbnailUrl, isService } from '@mapire/domain/catalogue';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Badge } from '../../../../components/Badge';
import { Card } from '../../../../components/Card';
import { Photo } from '../../../../components/Photo';
import { SPACING } from '../../../../constants/theme';
import { useMarketNavigation } from '../../hooks/useMarketNavigation';
import { DiscountMark } from '../DiscountMark';
import { ProductPrice } from '../ProductPrice';

export const ProductCard = memo(function ProductCard({ product, usdToVes }) {
  const { t } = useTranslation();
  const { openProduct } = useMarketNavigation();
  const isSoldOut = getAvailability(product) === 'sold_out';

  return (
    <Card onPress={() => openProduct(product.id)} style={styles.card}>
      <Photo
        uri={getThumbnailUrl(product)}
        style={[styles.photo, isSoldOut && styles.soldOutPhoto]}
      />
      <View style={styles.texts}>
        <AppText variant="label" weight="regular" numberOfLines={2}>
          {product.name}
        </AppText>
        <ProductPrice product={product} usdToVes={usdToVes} />
        <View style={styles.marks}>
          {product.financingEligible && (
            <Badge tone="primary" icon="calendar-outline" label={t('market.marks.financing')} />
          )}
          {product.stadiumEligible && (
            <Badge tone="success" icon="baseball-outline" label={t('market.marks.stadium')} />
          )}
          {isService(product) && (
            <Badge tone="info" icon="storefront-outline" label={t('market.marks.service')} />
          )}
        </View>
      </View>
      <View style={styles.photoMark}>
        {isSoldOut ? (
          <Badge icon="remove-circle-outline" label={t('market.marks.sold_out')} />
        ) : (
          <DiscountMark discountPct={product.discountPct} />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  photo: { width: '100%', aspectRatio: 4 / 3 },
  soldOutPhoto: { opacity: 0.4 },
  photoMark: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  texts: { gap: SPACING.xs, padding: SPACING.md },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
