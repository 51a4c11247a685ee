import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../../../assets/logo.svg';
import { AppText } from '../../../components/AppText';
import { BrandBackground } from '../../../components/BrandBackground';
import { BRAND_COLORS, RADII, SPACING } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

const LOGO_SIZE = 92;

export function BrandHero() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasLargeText = useHasLargeText();

  return (
    <BrandBackground style={[styles.hero, { paddingTop: insets.top + SPACING.xl }]}>
      {isFocused && <StatusBar style="light" />}
      <Image source={logo} alt="" style={styles.logo} />
      <AppText variant="wordmark" color={BRAND_COLORS.white}>
        {t('common.appName')}
      </AppText>
      {!hasLargeText && (
        <AppText variant="heading" weight="regular" color={BRAND_COLORS.textOnBrand}>
          {t('auth.tagline')}
        </AppText>
      )}
    </BrandBackground>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xxl + RADII.sheet,
  },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
});
