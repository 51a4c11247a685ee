import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MAX_FONT_SCALES, RADII, SIZES, SPACING } from '../../../constants/theme';
import { useColors } from '../../../context/ThemeContext';

/** A chip that writes a question for the user. */
export function PromptChip({ icon, label, onPress }) {
  const colors = useColors();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.chip, { backgroundColor: colors.primaryTint }]}>
        {icon && <Icon name={icon} size="sm" color="primary" />}
        <AppText
          variant="label"
          color="primary"
          maxFontSizeMultiplier={MAX_FONT_SCALES.control}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: (SIZES.touchTarget - SIZES.chip) / 2,
  },
  chip: {
    minHeight: SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
  },
  label: { flexShrink: 1 },
});
