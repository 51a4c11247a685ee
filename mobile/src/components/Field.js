import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconText } from './IconText';

export function FieldError({ message }) {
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

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
