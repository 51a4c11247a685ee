import { formatDuration, MEDIA_TYPES } from '@mapire/domain/media';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { RADII } from '../../../constants/theme';
import { MediaThumbnail } from './MediaThumbnail';

export const THUMBNAIL_WIDTH = '38%';

export const MediaRow = memo(function MediaRow({ item }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<MediaThumbnail item={item} style={styles.thumbnail} />}
      title={item.title}
      subtitle={`${MEDIA_TYPES[item.type].label} · ${formatDuration(item.durationSeconds)}`}
      trailing={false}
      onPress={() => navigation.navigate('MediaDetail', { mediaItemId: item.id })}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 0 },
  thumbnail: { width: THUMBNAIL_WIDTH, borderRadius: RADII.input },
});
