import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ANIMATION_DURATION_MS,
  BRAND_COLORS,
  FLOATING_SHADOW,
  RADII,
  SPACING,
} from '../constants/theme';
import { useCurrentToast, useShowToast } from '../context/ToastContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 4000;

/** Shows the current toast at the top, where neither the keyboard nor a footer covers it. */
export function Toast() {
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => showToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, showToast]);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
      style={[styles.toast, { top: insets.top + SPACING.sm }]}
    >
      <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color={BRAND_COLORS.gold} />
      <AppText variant="label" color={BRAND_COLORS.white} style={styles.message}>
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: BRAND_COLORS.gradientEnd,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
