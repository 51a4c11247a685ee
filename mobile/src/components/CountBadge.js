import { StyleSheet, View } from 'react-native';
import { BRAND_COLORS, RADII, SPACING } from '../constants/theme';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;
const BADGE_SIZE = 18;

export function CountBadge({ count, style }) {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="badge" color={BRAND_COLORS.white} allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.countBadge,
  },
});
