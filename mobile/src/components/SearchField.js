import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PlainTextInput } from './TextField';

const MAX_QUERY_LENGTH = 100;

export function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { t } = useTranslation();
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}>
      <Icon name="search-outline" color="textSecondary" />
      <PlainTextInput
        role="searchbox"
        aria-label={label}
        placeholder={hasLargeText ? t('common.search') : label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.input,
  },
});
