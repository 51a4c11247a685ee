import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/theme';
import { useColor } from '../context/ThemeContext';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `fill` is the palette token or colour of a round background. */
export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  fill,
  badgeCount = 0,
  isDisabled = false,
  style,
}) {
  const backgroundColor = useColor(fill);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size="lg" color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
