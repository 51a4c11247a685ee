import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ANIMATION_DURATION_MS,
  BRAND_COLORS,
  MAX_FONT_SCALES,
  RADII,
  SPACING,
} from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { useFocusedFieldScroll } from '../hooks/useFocusedFieldScroll';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * The window and the backdrop of a sheet. When one sheet leads to another, swap their panels in one
 * SheetModal: on iOS, two Modals that open or close together can leave the screen unresponsive.
 */
export function SheetModal({ onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

function SheetContent({ children }) {
  return (
    <ScrollView
      {...useFocusedFieldScroll()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

/**
 * Fits its children and scrolls them. With `isFullHeight` it fills the screen, and the children
 * bring their own scrolling and gutter.
 */
export function SheetPanel({ onClose, title, isFullHeight = false, footer, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
      style={[
        styles.panel,
        isFullHeight && styles.fullHeight,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.header}>
        <AppText
          variant="heading"
          role="heading"
          maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {isFullHeight ? children : <SheetContent>{children}</SheetContent>}
      {footer && <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>}
    </Animated.View>
  );
}

/** A bottom sheet that Android Back closes. It takes the props of a SheetPanel. */
export function Sheet({ isOpen, onClose, ...panelProps }) {
  if (!isOpen) return null;
  return (
    <SheetModal onClose={onClose}>
      <SheetPanel onClose={onClose} {...panelProps} />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: BRAND_COLORS.scrim },
  panel: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
