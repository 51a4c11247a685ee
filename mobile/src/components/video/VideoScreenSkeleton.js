import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../Skeleton';
import { VIDEO_ASPECT_RATIO } from './VideoPlayer';

/** The shape of a video or a cover with its title and a list under it. */
export function VideoScreenSkeleton({ hasGutter = false }) {
  return (
    <Skeleton style={hasGutter && styles.gutter}>
      <View style={styles.video}>
        <SkeletonBlock height="100%" />
      </View>
      <SkeletonBlock width="75%" height={SPACING.xl} />
      <SkeletonBlock width="45%" />
      <SkeletonRow />
      <SkeletonRow />
      <SkeletonRow />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACING.lg },
  video: { aspectRatio: VIDEO_ASPECT_RATIO },
});
