import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';
import { BRAND_COLORS, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A full-screen gallery with swipe, pinch and double-tap zoom. Mount it to open it. */
export function PhotoViewer({ uris, initialIndex = 0, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.viewer}>
        <Gallery
          data={uris}
          keyExtractor={(uri) => uri}
          initialIndex={initialIndex}
          onIndexChange={setIndex}
          renderItem={(uri) => (
            <Image source={uri} alt="" contentFit="contain" style={{ width, height }} />
          )}
        />
        <View style={[styles.toolbar, { paddingTop: insets.top + SPACING.xs }]}>
          <IconButton
            icon="close"
            label={t('common.close')}
            color={BRAND_COLORS.white}
            onPress={onClose}
          />
          <AppText variant="rowTitle" color={BRAND_COLORS.white} aria-live="polite">
            {t('common.photoPosition', { position: index + 1, total: uris.length })}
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
});
