import { formatDuration, formatPlaybackTime, MEDIA_TYPES } from '@mapire/domain/media';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { PlayBadge } from '../../../components/video/PlayBadge';
import { BRAND_COLORS, RADII, SPACING } from '../../../constants/theme';
import { MediaHeading } from './MediaHeading';
import { MediaThumbnail } from './MediaThumbnail';

export const FeaturedMediaCard = memo(function FeaturedMediaCard({ item }) {
  const navigation = useNavigation();
  const { id, type, title, durationSeconds } = item;
  return (
    <Card
      aria-label={`${title}, ${MEDIA_TYPES[type].label}, ${formatDuration(durationSeconds)}`}
      onPress={() => navigation.navigate('MediaDetail', { mediaItemId: id })}
      style={styles.card}
    >
      <MediaThumbnail item={item}>
        <View style={styles.overlay}>
          <PlayBadge />
          <View style={styles.duration}>
            <AppText variant="badge" color={BRAND_COLORS.white} isNumeric>
              {formatPlaybackTime(durationSeconds)}
            </AppText>
          </View>
        </View>
      </MediaThumbnail>
      <MediaHeading item={item} style={styles.heading} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  overlay: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: SPACING.md,
  },
  duration: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.scrim,
  },
  heading: { padding: SPACING.lg, paddingTop: SPACING.md },
});
