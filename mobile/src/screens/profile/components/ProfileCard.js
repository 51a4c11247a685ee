import { getState } from '@mapire/domain/areas';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { BrandBackground } from '../../../components/BrandBackground';
import { IconText } from '../../../components/IconText';
import { BRAND_COLORS, RADII, SIZES, SPACING } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useProfile } from '../../../hooks/useProfile';

export function ProfileCard() {
  const { fullName, state } = useProfile();
  const hasLargeText = useHasLargeText();
  return (
    <BrandBackground style={styles.card}>
      {!hasLargeText && <Avatar fullName={fullName} size={SIZES.control + SPACING.md} />}
      <View style={styles.texts}>
        <AppText variant="heading" color={BRAND_COLORS.white}>
          {fullName}
        </AppText>
        <IconText icon="location-outline" color={BRAND_COLORS.textOnBrand} style={styles.state}>
          {getState(state).name}
        </IconText>
      </View>
    </BrandBackground>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
  },
  texts: { flex: 1, gap: SPACING.xs },
  state: { gap: SPACING.xs },
});
