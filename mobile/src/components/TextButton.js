import { StyleSheet } from 'react-native';
import { MAX_FONT_SCALES, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A text link with a full-size touch target that takes no more layout height than its text. */
export function TextButton({
  label,
  onPress,
  color = 'primary',
  isUnderlined = false,
  maxFontSizeMultiplier = MAX_FONT_SCALES.control,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
      {...props}
    >
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={isUnderlined && styles.underlined}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    paddingVertical: SPACING.md,
    marginVertical: -SPACING.md,
  },
  underlined: { textDecorationLine: 'underline' },
});
