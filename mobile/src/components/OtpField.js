import { extractOtpDigits, OTP_LENGTH } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { RADII, SIZES, SPACING } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Field } from './Field';

// Longer than the code, so that a whole pasted message reaches extractOtpDigits.
const MAX_PASTED_LENGTH = 500;

export function OtpField({ value, onChange, error }) {
  const { t } = useTranslation();
  const colors = useColors();
  const idleBorderColor = error ? colors.error : colors.borderStrong;

  const renderCell = ({ index, symbol, isFocused }) => (
    <View
      key={index}
      aria-hidden
      style={[
        styles.cell,
        isFocused && styles.focusedCell,
        {
          backgroundColor: colors.surface,
          borderColor: isFocused ? colors.primary : idleBorderColor,
        },
      ]}
    >
      <AppText variant="title" isNumeric>
        {symbol}
      </AppText>
    </View>
  );

  return (
    <Field error={error}>
      <CodeField
        aria-label={t('auth.code.fieldLabel')}
        value={value}
        onChangeText={(text) => onChange(extractOtpDigits(text))}
        cellCount={OTP_LENGTH}
        maxLength={MAX_PASTED_LENGTH}
        // Android offers Paste only in a field with a caret.
        caretHidden={value !== ''}
        inputMode="numeric"
        textContentType="oneTimeCode"
        autoFocus
        renderCell={renderCell}
        rootStyle={styles.cells}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { gap: SPACING.sm },
  cell: {
    flex: 1,
    height: SIZES.control + SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
  },
  focusedCell: { borderWidth: 2 },
});
