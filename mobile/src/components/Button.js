import { ActivityIndicator, StyleSheet } from 'react-native';
import { MAX_FONT_SCALES, RADII, SIZES, SPACING } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { content: 'onPrimary', fill: 'primary', border: 'primary' },
  secondary: { content: 'primary', border: 'primary' },
  plain: { content: 'primary' },
  destructive: { content: 'background', fill: 'error', border: 'error' },
  plainDestructive: { content: 'error' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { content, fill, border } = VARIANTS[variant];
  const variantStyle = {
    backgroundColor: colors[fill],
    borderColor: colors[border] ?? 'transparent',
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, variantStyle, isDisabled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && !hasLargeText && icon && <Icon name={icon} color={content} />}
      <AppText
        variant="rowTitle"
        weight="bold"
        color={content}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1.5,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
