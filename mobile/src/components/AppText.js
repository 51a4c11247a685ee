import { StyleSheet, Text } from 'react-native';
import { FONTS, MAX_FONT_SCALES, TEXT_STYLES } from '../constants/theme';
import { useColor } from '../context/ThemeContext';

/** `variant` is a key of TEXT_STYLES, `weight` a key of FONTS, MAX_FONT_SCALES, `color` a palette token or a colour. */
export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  isNumeric,
  style,
  ...props
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: useColor(color) },
        weight && { fontFamily: FONTS[weight] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
