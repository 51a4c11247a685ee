import { StyleSheet, View } from 'react-native';
import { BRAND_COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { Icon } from '../Icon';

/** A decorative round play symbol. Its parent is the button. */
export function PlayBadge({ size = SIZES.iconTile, isHighlighted = false }) {
  const backgroundColor = isHighlighted ? BRAND_COLORS.gold : BRAND_COLORS.scrim;
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon
        name="play"
        size={size / 2}
        color={isHighlighted ? BRAND_COLORS.dark : BRAND_COLORS.white}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    // A triangle looks centred only when it sits right of the geometric centre.
    paddingLeft: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
