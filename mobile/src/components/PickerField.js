import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import { FONTS, RADII, SIZES, SPACING, TEXT_STYLES } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { Field } from './Field';

const NO_VALUE = '';

/**
 * The system's picker over `options` (`{ value, label }`, with string values): a drop-down list on
 * Android and a wheel on iOS. It shows `placeholder` while `value` is none of them.
 */
export function PickerField({ label, placeholder, hint, error, options, value, onChange }) {
  const colors = useColors();
  const hasValue = options.some((option) => option.value === value);
  const items = hasValue ? options : [{ value: NO_VALUE, label: placeholder }, ...options];
  const colorStyle = { color: colors.text, backgroundColor: colors.surface };
  const borderColor = error ? colors.error : colors.borderStrong;

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={hasValue ? value : NO_VALUE}
          onValueChange={(pickedValue) => pickedValue !== NO_VALUE && onChange(pickedValue)}
          dropdownIconColor={colors.textSecondary}
          style={[styles.picker, colorStyle]}
          itemStyle={[styles.wheel, colorStyle]}
        >
          {items.map((item) => (
            <Picker.Item
              key={item.value}
              value={item.value}
              label={item.label}
              fontFamily={FONTS.regular}
              style={colorStyle}
            />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    // Android's picker brings its own inset.
    paddingHorizontal: Platform.select({ android: 0, default: SPACING.md }),
    borderRadius: RADII.input,
    borderWidth: 1,
    overflow: 'hidden',
  },
  picker: { ...TEXT_STYLES.input, minHeight: SIZES.control, borderWidth: 0 },
  wheel: { ...TEXT_STYLES.input, height: 2 * SIZES.control },
});
