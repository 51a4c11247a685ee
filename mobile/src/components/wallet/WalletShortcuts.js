import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BRAND_COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const ICONS_BY_ROUTE = {
  Topup: 'phone-portrait-outline',
  Bills: 'receipt-outline',
  Orders: 'cube-outline',
};

// The three labels share one line.
const MAX_LABEL_FONT_SCALE = 1.2;

export function WalletShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useIsNarrowWindow();

  return (
    <View style={styles.row}>
      {Object.entries(ICONS_BY_ROUTE).map(([routeName, icon]) => (
        <Touchable
          key={routeName}
          aria-label={t(`wallet.shortcuts.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.shortcut, isStacked && styles.stackedShortcut]}
        >
          <Icon name={icon} size="sm" color={BRAND_COLORS.white} />
          <AppText
            variant="label"
            color={BRAND_COLORS.white}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {t(`wallet.shortcuts.${routeName}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  shortcut: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: BRAND_COLORS.surfaceOnBrand,
  },
  stackedShortcut: { flexDirection: 'column' },
});
