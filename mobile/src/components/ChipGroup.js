import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALES, RADII, SIZES, SPACING } from '../constants/theme';
import { useDependencies } from '../context/DependenciesContext';
import { useColors } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

function Chip({ label, isSelected, isStretched, onPress }) {
  const colors = useColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.touchTarget, isStretched && styles.stretchedTarget]}
    >
      <View style={[styles.chip, isStretched && styles.stretchedChip, colorStyle]}>
        <AppText
          variant="label"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/**
 * A single choice among `options` (`{ value, label }`). The chips wrap. With `isStretched`, short
 * ones share the width. With `isScrollable` they form one line that brings its own gutter, so place
 * it edge to edge.
 */
export function ChipGroup({ label, options, value, onChange, isScrollable, isStretched }) {
  const { haptics } = useDependencies().device;

  function selectOption(option) {
    haptics.playSelectionFeedback();
    onChange(option.value);
  }

  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.line : styles.wrapped]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          isStretched={isStretched}
          onPress={() => selectOption(option)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', columnGap: SPACING.sm },
  line: { paddingHorizontal: SPACING.lg },
  wrapped: { flexWrap: 'wrap' },
  touchTarget: { maxWidth: '100%', paddingVertical: (SIZES.touchTarget - SIZES.chip) / 2 },
  chip: {
    minHeight: SIZES.chip,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  stretchedTarget: { flexGrow: 1 },
  stretchedChip: { alignItems: 'center', paddingHorizontal: SPACING.xs },
});
