import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALES, SIZES, SPACING } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { PlainTextInput } from './TextField';

const MAX_HEIGHT = 120;

/** The rounded input of a reply bar. It grows with its text. */
export function MessageInput({ label, trailing, ...inputProps }) {
  const colors = useColors();
  return (
    <View style={[styles.frame, { borderColor: colors.borderStrong }]}>
      <PlainTextInput
        aria-label={label}
        placeholder={label}
        multiline
        maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
        {...inputProps}
        style={styles.input}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: SIZES.touchTarget / 2,
    borderWidth: 1,
  },
  input: { maxHeight: MAX_HEIGHT, paddingHorizontal: SPACING.lg },
});
