import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { defineMediaItemQuery, MEDIA_LISTS_QUERY_KEY } from '../../api/media';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ResumableVideoPlayer } from '../../components/video/ResumableVideoPlayer';
import { VideoScreenSkeleton } from '../../components/video/VideoScreenSkeleton';
import { SPACING } from '../../constants/theme';
import { useListedDocument } from '../../hooks/useListedDocument';
import { MediaHeading } from './components/MediaHeading';
import { THUMBNAIL_WIDTH } from './components/MediaRow';
import { RelatedMedia } from './components/RelatedMedia';

function MediaContent({ item, onRefresh }) {
  return (
    <>
      <ResumableVideoPlayer
        key={item.videoUrl}
        videoId={item.id}
        uri={item.videoUrl}
        posterUri={item.thumbUrl}
        durationSeconds={item.durationSeconds}
      />
      <ScrollContent onRefresh={onRefresh}>
        <MediaHeading item={item} style={styles.heading} />
        {item.description && <AppText>{item.description}</AppText>}
        <RelatedMedia item={item} />
      </ScrollContent>
    </>
  );
}

export function MediaDetailScreen({ navigation, route }) {
  const { mediaItemId } = route.params;
  const { t } = useTranslation();
  const itemQuery = useListedDocument(
    defineMediaItemQuery(mediaItemId),
    MEDIA_LISTS_QUERY_KEY,
    mediaItemId,
  );

  const notFoundState = (
    <EmptyState
      icon="videocam-off-outline"
      tone="pink"
      title={t('media.notFoundTitle')}
      message={t('media.notFoundMessage')}
      action={{ label: t('media.viewAll'), onPress: () => navigation.popTo('MediaFeed') }}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('media.title')} />}>
      <QueryContent
        query={itemQuery}
        skeleton={<VideoScreenSkeleton hasGutter thumbnailWidth={THUMBNAIL_WIDTH} />}
      >
        {(item) =>
          item ? <MediaContent item={item} onRefresh={itemQuery.refetch} /> : notFoundState
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md },
});
