import { convertUsdToVes, formatUsdReference, formatVes } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { SummaryRow } from '../../../components/SummaryRow';
import { SPACING } from '../../../constants/theme';

/** The `value` in bolívares with its reference as `caption`. Without a rate, the reference alone. */
function formatPrice({ priceUsdCents }, usdToVes) {
  const reference = formatUsdReference(priceUsdCents);
  if (!usdToVes) return { value: reference };
  return { value: formatVes(convertUsdToVes(priceUsdCents, usdToVes)), caption: reference };
}

export function CoursePrice({ course, usdToVes }) {
  const { t } = useTranslation();
  if (course.isFree) return <Badge label={t('courses.free')} tone="success" style={styles.badge} />;

  const { value, caption } = formatPrice(course, usdToVes);
  return (
    <View style={styles.price}>
      <AppText weight="bold" isNumeric>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

export function CoursePriceRow({ label, course, usdToVes }) {
  return <SummaryRow isTotal label={label} {...formatPrice(course, usdToVes)} />;
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
});
