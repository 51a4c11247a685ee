import { ScrollView, StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/theme';
import { useDependencies } from '../context/DependenciesContext';
import { useColors } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

function Chip({ label, isSelected, onPress }) {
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
      style={styles.touchTarget}
    >
      <View style={[styles.chip, colorStyle]}>
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/**
 * A single choice among `options` (`{ value, label }`). The chips wrap; with `isScrollable` they
 * form one line that brings its own gutter, so place it edge to edge.
 */
export function ChipGroup({ label, options, value, onChange, isScrollable = false }) {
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
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
