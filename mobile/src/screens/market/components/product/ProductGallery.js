import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Photo } from '../../../../components/Photo';
import { PhotoViewer } from '../../../../components/PhotoViewer';
import { Touchable } from '../../../../components/Touchable';
import { RADII, SPACING } from '../../../../constants/theme';
import { useColors } from '../../../../context/ThemeContext';

function PageDots({ count, currentIndex }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.dots, { backgroundColor: colors.surface }]}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === currentIndex
              ? { width: SPACING.lg, backgroundColor: colors.primary }
              : { width: SPACING.sm, backgroundColor: colors.borderStrong },
          ]}
        />
      ))}
    </View>
  );
}

/** Swipes through the product's photos; a tap opens the full-screen viewer. */
export function ProductGallery({ product: { images, thumbnails }, height }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState(null);
  if (images.length === 0) return <Photo style={{ height }} />;

  const renderImage = ({ item: uri, index }) => (
    <Touchable
      aria-label={t('common.photoPosition', { position: index + 1, total: images.length })}
      onPress={() => setViewerIndex(index)}
    >
      <Photo uri={uri} placeholderUri={thumbnails[index]} style={{ width, height }} />
    </Touchable>
  );

  return (
    <View style={{ height }}>
      <FlashList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={images}
        renderItem={renderImage}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      />
      {images.length > 1 && <PageDots count={images.length} currentIndex={pageIndex} />}
      {viewerIndex !== null && (
        <PhotoViewer
          uris={images}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    position: 'absolute',
    // The details overlap the gallery by their corner radius.
    bottom: RADII.sheet + SPACING.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
  dot: { height: SPACING.xs, borderRadius: RADII.pill },
});
