import { formatFileSize, formatPlaybackTime } from '@mapire/domain/media';
import { SECOND_MS } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { BrandBackground } from '../../../../components/BrandBackground';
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

// The size is known before the photo loads, so the list does not move when it does.
function getAspectRatio({ width, height }) {
  return Math.min(Math.max(width / height || 1, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** With the data saver on, a received photo shows its size and downloads on a tap. */
export function PhotoTile({ message, isOwn, onLongPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { openOverlay } = useConversationContext();
  const saveChatState = useSaveState(chatStore);
  const isDataSaverOn = useStoreValue(settingsStore, (state) => state.isDataSaverOn);
  const isDownloaded = useStoreValue(chatStore, (state) =>
    state.downloadedPhotoIds.includes(message.id),
  );
  const tileStyle = [styles.tile, { aspectRatio: getAspectRatio(message.media) }];
  const size = formatFileSize(message.media.sizeBytes);

  if (isDataSaverOn && !isOwn && !isDownloaded) {
    return (
      <Touchable
        aria-label={t('chat.message.downloadPhoto', { size })}
        onPress={() => saveChatState((state) => addDownloadedPhoto(state, message.id))}
        onLongPress={onLongPress}
      >
        <View style={[tileStyle, { backgroundColor: colors.surfaceMuted }]}>
          <Icon name="arrow-down-circle" size={SIZES.control} color="primary" />
          <AppText variant="label" isCentered>
            {t('chat.message.downloadPhoto', { size })}
          </AppText>
        </View>
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={t('chat.message.viewPhoto')}
      disabled={!message.mediaUrl}
      onPress={() => openOverlay('photo', message)}
      onLongPress={onLongPress}
    >
      <Photo uri={message.mediaUrl} style={tileStyle} />
    </Touchable>
  );
}

/** Shows the duration and the size. Nothing of the video is downloaded before the tap. */
export function VideoTile({ message, onLongPress }) {
  const { t } = useTranslation();
  const { openOverlay } = useConversationContext();
  const { durationMs, sizeBytes } = message.media;
  const size = formatFileSize(sizeBytes);
  const facts = [durationMs && formatPlaybackTime(durationMs / SECOND_MS), size];

  return (
    <Touchable
      aria-label={t('chat.message.viewVideo', { size })}
      disabled={!message.mediaUrl}
      onPress={() => openOverlay('video', message)}
      onLongPress={onLongPress}
    >
      <BrandBackground style={[styles.tile, styles.videoTile]}>
        <PlayBadge size={SIZES.control} isHighlighted />
        <AppText variant="label" color={BRAND_COLORS.white} maxFontSizeMultiplier={1.4}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </BrandBackground>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.input,
  },
  videoTile: { aspectRatio: MAX_ASPECT_RATIO },
});
