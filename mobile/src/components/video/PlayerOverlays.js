import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BRAND_COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Photo } from '../Photo';
import { Touchable } from '../Touchable';
import { PlayBadge } from './PlayBadge';

const POSTER_BADGE_SIZE = 64;

// The frame has a fixed height, so its text cannot grow with the system's font scale.
const OVERLAY_TEXT_PROPS = { color: BRAND_COLORS.white, isCentered: true, allowFontScaling: false };

export function PosterOverlay({ posterUri, onPlay }) {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('media.player.play')} onPress={onPlay} style={styles.overlay}>
      {posterUri && <Photo uri={posterUri} style={StyleSheet.absoluteFill} />}
      <PlayBadge size={POSTER_BADGE_SIZE} />
    </Touchable>
  );
}

export function BufferingOverlay({ posterUri }) {
  const { t } = useTranslation();
  return (
    <>
      {posterUri && <Photo uri={posterUri} style={StyleSheet.absoluteFill} />}
      <View style={[styles.overlay, styles.buffering]}>
        <ActivityIndicator aria-hidden size="large" color={BRAND_COLORS.white} />
        <AppText {...OVERLAY_TEXT_PROPS} variant="label" aria-live="polite">
          {t('media.player.buffering')}
        </AppText>
      </View>
    </>
  );
}

export function FailureOverlay({ isOffline, onRetry }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.overlay, styles.failure]}>
      <Icon
        name={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        size="xl"
        color={BRAND_COLORS.gold}
      />
      <View accessible role="alert" aria-live="polite">
        <AppText {...OVERLAY_TEXT_PROPS} variant="rowTitle">
          {t(isOffline ? 'media.player.offlineTitle' : 'media.player.failedTitle')}
        </AppText>
        <AppText {...OVERLAY_TEXT_PROPS} variant="caption" color={BRAND_COLORS.textOnBrand}>
          {t(isOffline ? 'media.player.offlineMessage' : 'media.player.failedMessage')}
        </AppText>
      </View>
      <Touchable onPress={onRetry} style={styles.retryButton}>
        <AppText {...OVERLAY_TEXT_PROPS} variant="label">
          {t('common.retry')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  // The native controls stay usable while the video buffers.
  buffering: { backgroundColor: BRAND_COLORS.scrim, pointerEvents: 'none' },
  failure: { paddingHorizontal: SPACING.sm, backgroundColor: BRAND_COLORS.dark },
  retryButton: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.surfaceOnBrand,
  },
});
