import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/theme';
import { useDependencies } from '../context/DependenciesContext';
import { useColors } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MIN_WIDTH_WITH_ICON = 136;
const MIN_WIDTH_WITHOUT_ICON = 104;

function OptionCard({ option: { icon, title, subtitle, isDisabled }, isSelected, onPress }) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale * (icon ? MIN_WIDTH_WITH_ICON : MIN_WIDTH_WITHOUT_ICON);
  const idleFill = isDisabled ? colors.surfaceMuted : colors.surface;
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
    : { backgroundColor: idleFill, borderColor: colors.border };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard, colorStyle, { flexBasis }]}
    >
      {icon && <Icon name={icon} color={isDisabled ? 'textSecondary' : 'primary'} />}
      <View style={styles.texts}>
        <AppText
          variant="rowTitle"
          color={isDisabled ? 'textSecondary' : 'text'}
          isCentered={!icon}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary" isCentered={!icon}>
            {subtitle}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

/** A single choice among `options` (`{ value, title, subtitle?, icon?, isDisabled? }`). They wrap. */
export function OptionCards({ label, options, value, onChange }) {
  const { haptics } = useDependencies().device;

  function selectValue(selectedValue) {
    haptics.playSelectionFeedback();
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <OptionCard
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  selectedCard: { borderWidth: 2, padding: SPACING.md - 1 },
  texts: { flex: 1 },
});
