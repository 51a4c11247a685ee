import { StyleSheet, View } from 'react-native';
import { BRAND_COLORS, SPACING } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const ILLUSTRATION_ICON_SIZE = 52;

function Illustration({ icon, tone }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.illustration}>
      <View
        style={[styles.diamond, styles.largeDiamond, { backgroundColor: colors[`${tone}Tint`] }]}
      />
      <View style={[styles.diamond, styles.goldDiamond]} />
      <View style={[styles.diamond, styles.smallDiamond, { backgroundColor: colors[tone] }]} />
      <Icon name={icon} size={ILLUSTRATION_ICON_SIZE} color={tone} />
    </View>
  );
}

/** A centred illustration, title, sentence and next `action` (the props of a Button). */
export function EmptyState({ icon, tone = 'primary', title, message, action, children }) {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} tone={tone} />
      <AppText variant="heading" role="heading" aria-live="polite" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  illustration: {
    width: 160,
    height: 150,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
  },
  diamond: { position: 'absolute', transform: [{ rotate: '45deg' }] },
  largeDiamond: { width: 112, height: 112, borderRadius: 30 },
  goldDiamond: {
    top: 14,
    right: 4,
    width: 20,
    height: 20,
    borderRadius: 5,
    backgroundColor: BRAND_COLORS.gold,
  },
  smallDiamond: { bottom: 18, left: 8, width: 13, height: 13, borderRadius: 3 },
  action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xl },
});
