import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALES, SPACING } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { AppText } from './AppText';

// Keeps a label and its amount on one line, so that a footer leaves room for the content.
const SCALE_PROPS = { maxFontSizeMultiplier: MAX_FONT_SCALES.control };

/** A label and its value, with an optional `caption` under them. `isTotal` emphasises both. */
export function SummaryRow({ label, caption, value, valueColor, isTotal = false }) {
  const hasLargeText = useHasLargeText();
  return (
    <View accessible>
      <View style={styles.line}>
        <AppText
          {...SCALE_PROPS}
          weight={isTotal ? 'semibold' : 'regular'}
          color={isTotal ? 'text' : 'textSecondary'}
          style={hasLargeText ? styles.wideLabel : styles.narrowLabel}
        >
          {label}
        </AppText>
        <AppText
          {...SCALE_PROPS}
          variant={isTotal ? 'heading' : 'body'}
          weight={isTotal ? 'bold' : 'semibold'}
          color={valueColor}
          isNumeric
          style={styles.value}
        >
          {value}
        </AppText>
      </View>
      {Boolean(caption) && (
        <AppText {...SCALE_PROPS} variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  // A long label wraps before it pushes the value to the next line.
  narrowLabel: { maxWidth: '55%' },
  wideLabel: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
