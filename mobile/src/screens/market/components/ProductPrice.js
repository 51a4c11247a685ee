import { calculateUsdPrice } from '@mapire/domain/catalogue';
import { calculateVesPrice, formatUsd, formatUsdReference, formatVes } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../constants/theme';
import { DiscountMark } from './DiscountMark';

/** The unit price in bolívares with its USD reference, or only in USD when `usdToVes` is null. */
export function ProductPrice({ product, usdToVes, isLarge = false, hasUnitLabel = false }) {
  const { t } = useTranslation();
  const { priceUsdCents, discountPct } = product;
  const usdCents = calculateUsdPrice(product);
  const listPrice = formatUsd(priceUsdCents);
  const detailProps = { variant: isLarge ? 'body' : 'caption', color: 'textSecondary' };

  return (
    <View style={styles.price}>
      <View style={styles.amountRow}>
        <AppText
          variant={isLarge ? 'display' : 'body'}
          weight="extrabold"
          isNumeric
          style={styles.amount}
        >
          {usdToVes
            ? formatVes(calculateVesPrice({ priceUsdCents, discountPct, usdToVes }))
            : formatUsd(usdCents)}
        </AppText>
        {hasUnitLabel && <AppText {...detailProps}>{t('market.perUnit')}</AppText>}
      </View>
      <View style={styles.details}>
        {usdToVes && <AppText {...detailProps}>{formatUsdReference(usdCents)}</AppText>}
        {discountPct > 0 && (
          <AppText
            {...detailProps}
            aria-label={t('market.listPrice', { price: listPrice })}
            style={styles.listPrice}
          >
            {listPrice}
          </AppText>
        )}
        {isLarge && <DiscountMark discountPct={discountPct} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  price: { gap: SPACING.xxs },
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  amount: { flexShrink: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  listPrice: { textDecorationLine: 'line-through' },
});
