import { formatFileSize, formatPlaybackTime } from '@mapire/domain/media';
import { SECOND_MS } from '@mapire/domain/time';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { Photo } from '../../../../components/Photo';
import { Touchable } from '../../../../components/Touchable';
import { PlayBadge } from '../../../../components/video/PlayBadge';
import { BRAND_COLORS, RADII, SIZES, SPACING } from '../../../../constants/theme';
import { useSaveState, useStoreValue } from '../../../../context/StoreContext';
import { useColors } from '../../../../context/ThemeContext';
import { addDownloadedPhoto, chatStore } from '../../../../stores/chatStore';
import { settingsStore } from '../../../../stores/settingsStore';
import { useConversationContext } from '../../ConversationContext';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 10;
const BLUR_RADII_BY_KIND = { image: 4, video: 0 };

// The size is known before the file loads, so the list does not move when it does.
function getAspectRatio({ width, height }) {
  return Math.min(Math.max(width / height || 1, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** A button that centres `children` over the message's thumbnail. */
function MediaTile({ message, children, ...touchableProps }) {
  const { id, kind, media } = message;
  const backgroundColor = useColors().surfaceMuted;
  return (
    <Touchable
      {...touchableProps}
      style={[styles.tile, { aspectRatio: getAspectRatio(media), backgroundColor }]}
    >
      <Image
        source={media.thumbnail}
        recyclingKey={id}
        alt=""
        blurRadius={BLUR_RADII_BY_KIND[kind]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Touchable>
  );
}

function TileLabel({ icon, text, style }) {
  return (
    <View style={[styles.label, style]}>
      <Icon name={icon} size="xs" color={BRAND_COLORS.white} />
      <AppText variant="badge" color={BRAND_COLORS.white}>
        {text}
      </AppText>
    </View>
  );
}

/** With the data saver on, a received photo shows its size and downloads on a tap. */
export function PhotoTile({ message, isOwn, onLongPress }) {
  const { t } = useTranslation();
  const { openOverlay } = useConversationContext();
  const saveChatState = useSaveState(chatStore);
  const isDataSaverOn = useStoreValue(settingsStore, (state) => state.isDataSaverOn);
  const isDownloaded = useStoreValue(chatStore, (state) =>
    state.downloadedPhotoIds.includes(message.id),
  );

  if (isDataSaverOn && !isOwn && !isDownloaded) {
    const label = t('chat.message.downloadPhoto', {
      size: formatFileSize(message.media.sizeBytes),
    });
    return (
      <MediaTile
        message={message}
        aria-label={label}
        onPress={() => saveChatState((state) => addDownloadedPhoto(state, message.id))}
        onLongPress={onLongPress}
      >
        <TileLabel icon="arrow-down-circle" text={label} style={styles.downloadLabel} />
      </MediaTile>
    );
  }
  return (
    <MediaTile
      message={message}
      aria-label={t('chat.message.viewPhoto')}
      disabled={!message.mediaUrl}
      onPress={() => openOverlay('photo', message)}
      onLongPress={onLongPress}
    >
      <Photo uri={message.mediaUrl} style={[StyleSheet.absoluteFill, styles.photo]} />
    </MediaTile>
  );
}

/** Shows the duration and the size. Nothing of the video is downloaded before the tap. */
export function VideoTile({ message, onLongPress }) {
  const { t } = useTranslation();
  const { openOverlay } = useConversationContext();
  const { durationMs, sizeBytes } = message.media;
  const size = formatFileSize(sizeBytes);
  const labelParts = [durationMs && formatPlaybackTime(durationMs / SECOND_MS), size];

  return (
    <MediaTile
      message={message}
      aria-label={t('chat.message.viewVideo', { size })}
      disabled={!message.mediaUrl}
      onPress={() => openOverlay('video', message)}
      onLongPress={onLongPress}
    >
      <PlayBadge size={SIZES.control} />
      <TileLabel
        icon="videocam"
        text={labelParts.filter(Boolean).join(' · ')}
        style={styles.videoLabel}
      />
    </MediaTile>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.input,
  },
  photo: { backgroundColor: 'transparent' },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.scrim,
  },
  downloadLabel: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  videoLabel: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
});
