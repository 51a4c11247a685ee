import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../../../components/Field';
import { IconButton } from '../../../../components/IconButton';
import { SPACING } from '../../../../constants/theme';

/** `children` between two round buttons. Each action holds the props of an IconButton. */
export function ComposerRow({
  secondaryAction,
  mainAction,
  errorMessage,
  isTopAligned = false,
  children,
}) {
  return (
    <>
      <FieldError message={errorMessage} />
      <View style={[styles.row, isTopAligned && styles.topAligned]}>
        {secondaryAction && <IconButton {...secondaryAction} style={styles.secondaryAction} />}
        {children}
        <IconButton {...mainAction} color="onPrimary" fill="primary" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  topAligned: { alignItems: 'flex-start' },
  secondaryAction: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
});
