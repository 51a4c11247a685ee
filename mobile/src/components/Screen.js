import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALES, SIZES, SPACING } from '../constants/theme';
import { useIsOffline } from '../context/NetworkContext';
import { useColors } from '../context/ThemeContext';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { Banner } from './Banner';

// Keeps the focused field, and the error under it, clear of the footer above the keyboard.
const FOCUSED_FIELD_OFFSET = SIZES.control + 3 * SPACING.xxl;

export function OfflineBanner({ message, style }) {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.offlineTitle')}
      message={message ?? t('common.offlineMessage')}
      maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
      style={style}
    />
  );
}

/** The bar of a screen's main action. It stays above the keyboard and clear of the home bar. */
export function ScreenFooter({ children, style }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const themeStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom + SPACING.md,
  };
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.footer, themeStyle, style]}>{children}</View>
    </KeyboardStickyView>
  );
}

/** The frame of a screen: safe areas, `header`, the offline banner, the content and `footer`. */
export function Screen({ header, footer, offlineMessage, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = footer || hasTabBar ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop: insets.top, paddingBottom },
      ]}
    >
      {header}
      <OfflineBanner
        message={offlineMessage}
        style={[styles.offlineBanner, !header && styles.topBanner]}
      />
      <View style={styles.fill}>{children}</View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

/** Scrolling content with the gutter. It keeps the focused field above the keyboard. */
export function ScrollContent({ onRefresh, contentStyle, ...props }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  offlineBanner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  topBanner: { marginTop: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
