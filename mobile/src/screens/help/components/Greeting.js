import { getFirstName } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BrandBackground } from '../../../components/BrandBackground';
import { Icon } from '../../../components/Icon';
import { BRAND_COLORS, RADII, SPACING } from '../../../constants/theme';
import { useProfile } from '../../../hooks/useProfile';

export function Greeting() {
  const { t } = useTranslation();
  const { fullName } = useProfile();
  return (
    <BrandBackground style={styles.card}>
      <Icon name="chatbubbles" size="xl" color={BRAND_COLORS.gold} />
      <AppText variant="title" color={BRAND_COLORS.white}>
        {t('help.greeting', { name: getFirstName(fullName) })}
      </AppText>
      <AppText color={BRAND_COLORS.textOnBrand}>{t('help.introduction')}</AppText>
    </BrandBackground>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADII.sheet },
});
