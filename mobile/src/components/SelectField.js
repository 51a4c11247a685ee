import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { useDisclosure } from '../hooks/useDisclosure';
import { AppText } from './AppText';
import { Field } from './Field';
import { Icon } from './Icon';
import { SearchSheet } from './SearchSheet';
import { Touchable } from './Touchable';

/** A field that shows `valueLabel` and opens a SearchSheet, which receives the other props. */
export function SelectField({ label, placeholder, valueLabel, error, ...sheetProps }) {
  const colors = useColors();
  const sheet = useDisclosure();
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: error ? colors.error : colors.borderStrong,
  };

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${valueLabel ?? placeholder}`}
        onPress={sheet.open}
        style={[styles.frame, colorStyle]}
      >
        <AppText variant="input" color={valueLabel ? 'text' : 'textSecondary'} style={styles.value}>
          {valueLabel ?? placeholder}
        </AppText>
        <Icon name="chevron-down" size="sm" color="textSecondary" />
      </Touchable>
      <SearchSheet title={label} isOpen={sheet.isOpen} onClose={sheet.close} {...sheetProps} />
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    borderWidth: 1,
  },
  value: { flex: 1 },
});
