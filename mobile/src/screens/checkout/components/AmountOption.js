import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/Field';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { FONTS, SPACING } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

const INPUT_WIDTH = 132;

/**
 * A switch that reveals the field of `amount`, an amount of `buildQuote`, and then `children`.
 * `onChange` receives the new `{ isOn, text }`. Other props go to the SwitchRow.
 */
export function AmountOption({ amount, onChange, label, inputMode, error, children, ...rowProps }) {
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  return (
    <>
      <SwitchRow
        {...rowProps}
        value={amount.isOn}
        onChange={(isOn) => onChange({ isOn, text: null })}
      />
      {amount.isOn && (
        <View style={styles.details}>
          <View style={styles.amountRow}>
            <AppText aria-hidden>{label}</AppText>
            <TextField
              aria-label={label}
              value={amount.text}
              onChangeText={(text) => onChange({ isOn: true, text })}
              isInvalid={Boolean(error)}
              inputMode={inputMode}
              enterKeyHint="done"
              selectTextOnFocus
              style={{ width: hasLargeText ? '100%' : INPUT_WIDTH * fontScale }}
              inputStyle={styles.input}
            />
          </View>
          <FieldError message={error} />
          {children}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  input: { fontFamily: FONTS.semibold, textAlign: 'right' },
});
