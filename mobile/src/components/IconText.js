import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALES, SPACING, TEXT_STYLES } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A caption that starts with an icon. */
export function IconText({ icon, color = 'textSecondary', style, ...textProps }) {
  const maxFontScale = textProps.maxFontSizeMultiplier ?? MAX_FONT_SCALES.caption;
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  const firstLineStyle = { lineHeight: TEXT_STYLES.caption.lineHeight * Math.max(1, fontScale) };
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size="sm" color={color} style={firstLineStyle} />
      <AppText variant="caption" color={color} style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
