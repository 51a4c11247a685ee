import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { MAX_FONT_SCALES, RADII, SPACING } from '../../../constants/theme';
import { useDependencies } from '../../../context/DependenciesContext';
import { useColors } from '../../../context/ThemeContext';

/** Steps `qty` between 1 and `maxQty`. `name` tells screen readers which product it is for. */
export function QuantityStepper({ name, qty, maxQty, onChange }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { haptics } = useDependencies().device;

  function stepQuantity(step) {
    haptics.playSelectionFeedback();
    onChange(qty + step);
  }

  return (
    <View style={[styles.stepper, { backgroundColor: colors.surfaceMuted }]}>
      <IconButton
        icon="remove"
        label={t('market.quantity.decrease', { name })}
        isDisabled={qty <= 1}
        onPress={() => stepQuantity(-1)}
      />
      <AppText
        variant="rowTitle"
        weight="bold"
        aria-label={t('market.quantity.label', { qty })}
        aria-live="polite"
        maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
        isCentered
        isNumeric
        style={styles.qty}
      >
        {qty}
      </AppText>
      <IconButton
        icon="add"
        label={t('market.quantity.increase', { name })}
        isDisabled={qty >= maxQty}
        onPress={() => stepQuantity(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.button },
  qty: { minWidth: SPACING.xl },
});
