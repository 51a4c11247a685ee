import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BRAND_COLORS, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A black full-screen frame with Close and `title` over its children. Mount it to open it. */
export function ViewerModal({ title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.viewer}>
        {children}
        <View style={[styles.toolbar, { paddingTop: insets.top + SPACING.xs }]}>
          <IconButton
            icon="close"
            label={t('common.close')}
            color={BRAND_COLORS.white}
            onPress={onClose}
          />
          <AppText
            variant="rowTitle"
            color={BRAND_COLORS.white}
            aria-live="polite"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: BRAND_COLORS.black },
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    backgroundColor: BRAND_COLORS.scrim,
  },
  title: { flex: 1, marginRight: SPACING.md },
});
