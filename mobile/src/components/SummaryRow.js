import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

/** A label, with an optional `caption` under it, and its value. `isTotal` emphasises both. */
export function SummaryRow({ label, caption, value, valueColor, isTotal = false }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.labels}>
        <AppText weight={isTotal ? 'semibold' : 'regular'}>{label}</AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <AppText
        variant={isTotal ? 'heading' : 'body'}
        weight={isTotal ? 'bold' : 'semibold'}
        color={valueColor}
        isNumeric
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  labels: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
