import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../Skeleton';
import { VIDEO_ASPECT_RATIO } from './VideoPlayer';

function VideoBlock({ width }) {
  return (
    <View style={[styles.video, { width }]}>
      <SkeletonBlock height="100%" />
    </View>
  );
}

/** The shape of a video or a cover with its title and a list under it. */
export function VideoScreenSkeleton({ hasGutter = false, thumbnailWidth }) {
  const thumbnail = thumbnailWidth && <VideoBlock width={thumbnailWidth} />;
  return (
    <Skeleton style={hasGutter && styles.gutter}>
      <VideoBlock width="100%" />
      <SkeletonBlock width="75%" height={SPACING.xl} />
      <SkeletonBlock width="45%" />
      <SkeletonRow leading={thumbnail} />
      <SkeletonRow leading={thumbnail} />
      <SkeletonRow leading={thumbnail} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACING.lg },
  video: { aspectRatio: VIDEO_ASPECT_RATIO },
});
