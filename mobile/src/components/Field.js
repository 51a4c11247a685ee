import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { IconText } from './IconText';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <IconText icon="alert-circle" color="error" role="alert" aria-live="polite">
      {message}
    </IconText>
  );
}

/** Puts a label above a control, and its error or hint below. `labelNote` follows the label. */
export function Field({ label, labelNote, hint, error, children, style }) {
  return (
    <View style={[styles.field, style]}>
      {label && (
        <AppText variant="label">
          {label}
          {labelNote && (
            <AppText
              variant="label"
              weight="regular"
              color="textSecondary"
            >{` ${labelNote}`}</AppText>
          )}
        </AppText>
      )}
      {children}
      <FieldError message={error} />
      {!error && hint && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** Fields side by side. They stack where one would be under `minFieldWidth` times the font scale. */
export function FieldRow({ minFieldWidth, children }) {
  const flexBasis = minFieldWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.column, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
