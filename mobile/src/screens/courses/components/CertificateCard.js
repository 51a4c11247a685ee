import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BrandBackground } from '../../../components/BrandBackground';
import { Icon } from '../../../components/Icon';
import { BRAND_COLORS, RADII, SIZES, SPACING } from '../../../constants/theme';
import { formatIssueDate } from '../certificate/certificateHtml';

export function CertificateCard({ certificate }) {
  const { t } = useTranslation();
  return (
    <BrandBackground style={styles.card}>
      <View accessible style={styles.frame}>
        <Icon name="ribbon" size={SIZES.iconTile} color={BRAND_COLORS.gold} />
        <AppText variant="caption" color={BRAND_COLORS.textOnBrand} isCentered>
          {t('courses.certificate.cardTitle')}
        </AppText>
        <AppText variant="heading" color={BRAND_COLORS.white} isCentered>
          {certificate.fullName}
        </AppText>
        <AppText weight="semibold" color={BRAND_COLORS.gold} isCentered>
          {certificate.courseTitle}
        </AppText>
        <View style={styles.facts}>
          <AppText variant="caption" color={BRAND_COLORS.textOnBrand}>
            {formatIssueDate(certificate)}
          </AppText>
          <AppText variant="caption" color={BRAND_COLORS.textOnBrand} isCentered selectable>
            {certificate.serial}
          </AppText>
        </View>
      </View>
    </BrandBackground>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, borderRadius: RADII.sheet },
  frame: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: BRAND_COLORS.gold,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    marginTop: SPACING.xs,
  },
});
