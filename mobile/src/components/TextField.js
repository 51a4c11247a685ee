import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_FONT_SCALES, RADII, SIZES, SPACING, TEXT_STYLES } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { useFormField } from '../hooks/useSchemaForm';
import { Field } from './Field';

const MULTILINE_MIN_HEIGHT = 96;

/** A themed TextInput with no frame of its own. */
export function PlainTextInput({ style, ...props }) {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALES.input}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

/** `isInvalid` marks a field whose error is shown elsewhere. */
export function TextField({
  label,
  labelNote,
  hint,
  error,
  isInvalid = Boolean(error),
  trailing,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.borderStrong;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} labelNote={labelNote} hint={hint} error={error} style={style}>
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          {
            backgroundColor: colors.surface,
            borderColor: isInvalid ? colors.error : idleBorderColor,
          },
        ]}
      >
        <PlainTextInput
          aria-label={label}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[inputProps.multiline && styles.multiline, inputStyle]}
        />
        {trailing}
      </View>
    </Field>
  );
}

/** A TextField bound to the field `name` of a `useSchemaForm` form. */
export function FormTextField({ control, name, ...props }) {
  const { ref, value, onChange, onBlur, error } = useFormField(control, name);
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 1,
    borderRadius: RADII.input,
    borderWidth: 1,
  },
  focusedFrame: { borderWidth: 2, paddingHorizontal: SPACING.lg - 1, paddingVertical: 0 },
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: MULTILINE_MIN_HEIGHT, textAlignVertical: 'top' },
});
