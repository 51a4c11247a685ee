import { StyleSheet, View } from 'react-native';
import { CoverImage } from '../../../components/video/CoverImage';
import { VIDEO_ASPECT_RATIO } from '../../../components/video/VideoPlayer';
import { BRAND_COLORS, SPACING } from '../../../constants/theme';
import { useStoreValue } from '../../../context/StoreContext';
import { getPositionSeconds, playbackStore } from '../../../stores/playbackStore';

/** An item's picture, with `children` over it and a bar for the part that was watched. */
export function MediaThumbnail({ item, style, children }) {
  const seconds = useStoreValue(playbackStore, (state) => getPositionSeconds(state, item.id));
  return (
    <View style={[styles.frame, style]}>
      <CoverImage uri={item.thumbUrl} icon="film-outline" style={StyleSheet.absoluteFill} />
      {children}
      {seconds > 0 && (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${(100 * seconds) / item.durationSeconds}%` }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: VIDEO_ASPECT_RATIO, justifyContent: 'flex-end', overflow: 'hidden' },
  track: { backgroundColor: BRAND_COLORS.scrim },
  bar: { height: SPACING.xs, backgroundColor: BRAND_COLORS.gold },
});
