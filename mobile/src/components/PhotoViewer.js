import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { ViewerModal } from './ViewerModal';

/**
 * A full-screen gallery with swipe, pinch and double-tap zoom. Mount it to open it. `title`
 * replaces the photo's position.
 */
export function PhotoViewer({ uris, initialIndex = 0, title, onClose }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);

  return (
    <ViewerModal
      title={title ?? t('common.photoPosition', { position: index + 1, total: uris.length })}
      onClose={onClose}
    >
      <Gallery
        data={uris}
        keyExtractor={(uri) => uri}
        initialIndex={initialIndex}
        onIndexChange={setIndex}
        renderItem={(uri) => (
          <Image source={uri} alt="" contentFit="contain" style={{ width, height }} />
        )}
      />
    </ViewerModal>
  );
}
