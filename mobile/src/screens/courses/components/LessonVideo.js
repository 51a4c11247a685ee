import { StyleSheet, View } from 'react-native';
import { defineCourseVideosQuery } from '../../../api/courses';
import { BufferingOverlay, FailureOverlay } from '../../../components/video/PlayerOverlays';
import { ResumableVideoPlayer } from '../../../components/video/ResumableVideoPlayer';
import { VIDEO_ASPECT_RATIO } from '../../../components/video/VideoPlayer';
import { BRAND_COLORS } from '../../../constants/theme';
import { useIsOffline } from '../../../context/NetworkContext';
import { useSaveState, useStoreValue } from '../../../context/StoreContext';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { playbackStore } from '../../../stores/playbackStore';

/** Reads the lesson's URL, which only an enrolled user may, and plays it. */
export function LessonVideo({ course, lesson, onEnd }) {
  const isOffline = useIsOffline();
  const videosQuery = useLiveQuery(defineCourseVideosQuery(course.id));
  const playbackRate = useStoreValue(playbackStore, (state) => state.lessonPlaybackRate);
  const savePlayback = useSaveState(playbackStore);
  const uri = videosQuery.data?.urlsByLessonId[lesson.id];

  if (!uri) {
    return (
      <View style={styles.frame}>
        {videosQuery.error ? (
          <FailureOverlay isOffline={isOffline} onRetry={videosQuery.refetch} />
        ) : (
          <BufferingOverlay posterUri={course.coverUrl} />
        )}
      </View>
    );
  }

  return (
    <ResumableVideoPlayer
      key={`${lesson.id} ${uri}`}
      videoId={lesson.id}
      uri={uri}
      posterUri={course.coverUrl}
      durationSeconds={lesson.durationSeconds}
      playbackRate={playbackRate}
      onPlaybackRateChange={(lessonPlaybackRate) => savePlayback({ lessonPlaybackRate })}
      onEnd={onEnd}
    />
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: VIDEO_ASPECT_RATIO, backgroundColor: BRAND_COLORS.black },
});
