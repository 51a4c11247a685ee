import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BRAND_COLORS, RADII, SPACING } from '../../../constants/theme';

/** Filled, unlike a Badge, so that it stands out on any photo. */
export function DiscountMark({ discountPct }) {
  const { t } = useTranslation();
  if (discountPct === 0) return null;
  return (
    <View style={styles.mark}>
      <AppText
        variant="badge"
        color={BRAND_COLORS.white}
        aria-label={t('market.marks.discountLabel', { discountPct })}
      >
        {t('market.marks.discount', { discountPct })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.countBadge,
  },
});
