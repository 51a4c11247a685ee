import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { Touchable } from './Touchable';

export const THUMBNAIL_SIZE = 80;

/** Thumbnails that open the viewer. `renderOverlay(index)` draws over one; `children` follow the last. */
export function PhotoStrip({ uris, renderOverlay, children }) {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState(null);

  return (
    <View style={styles.strip}>
      {uris.map((uri, index) => (
        <View key={uri ?? index}>
          <Touchable
            aria-label={t('common.photoPosition', { position: index + 1, total: uris.length })}
            onPress={() => setViewerIndex(index)}
          >
            <Photo uri={uri} style={styles.thumbnail} />
          </Touchable>
          {renderOverlay?.(index)}
        </View>
      ))}
      {children}
      {viewerIndex !== null && (
        <PhotoViewer uris={uris} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.input },
});
