import { formatPlaybackRate, formatPlaybackTime } from '@mapire/domain/media';
import { SECOND_MS } from '@mapire/domain/time';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADII, SIZES, SPACING } from '../../../constants/theme';
import { useColors } from '../../../context/ThemeContext';
import { useConversationContext } from '../ConversationContext';
import { IDLE_PLAYBACK } from '../hooks/useVoicePlayer';
import { Waveform } from './Waveform';

function RateButton() {
  const { t } = useTranslation();
  const colors = useColors();
  const { voicePlayer } = useConversationContext();
  const rate = formatPlaybackRate(useStore(voicePlayer.store, (state) => state.rate));

  return (
    <Touchable
      aria-label={t('chat.voice.rate', { rate })}
      onPress={voicePlayer.selectNextRate}
      style={styles.button}
    >
      <View style={[styles.rate, { backgroundColor: colors.neutralTint }]}>
        <AppText variant="badge" color="neutral" allowFontScaling={false}>
          {rate}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Calls `onSeek(fraction)` with the tapped position along its width. */
function SeekArea({ isEnabled, onSeek, children }) {
  const width = useRef(0);
  const pressedX = useRef(0);
  if (!isEnabled) return <View style={styles.seekArea}>{children}</View>;
  return (
    <Pressable
      accessible={false}
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onPressIn={({ nativeEvent }) => (pressedX.current = nativeEvent.locationX)}
      onPress={() => onSeek(pressedX.current / width.current)}
      style={styles.seekArea}
    >
      {children}
    </Pressable>
  );
}

/** Plays `uri` through the conversation's player. Nothing is downloaded before the tap. */
export function VoiceNote({ noteId, uri, durationMs, waveform, isOnPrimary = false }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { voicePlayer } = useConversationContext();
  const playback = useStore(voicePlayer.store, (state) =>
    state.noteId === noteId ? state : IDLE_PLAYBACK,
  );
  const isEnabled = useStore(voicePlayer.store, (state) => state.isEnabled);
  const { isBuffering, positionMs } = playback;
  const isActive = playback.isPlaying || isBuffering;
  const color = isOnPrimary ? 'onPrimary' : 'primary';

  return (
    <View style={styles.note}>
      <View style={styles.controls}>
        <Touchable
          aria-label={t(isActive ? 'chat.voice.pause' : 'chat.voice.play')}
          aria-busy={isBuffering}
          disabled={!isEnabled}
          onPress={isActive ? voicePlayer.pausePlayback : () => voicePlayer.playNote(noteId, uri)}
          style={[styles.button, !isEnabled && styles.disabled]}
        >
          {isBuffering ? (
            <ActivityIndicator aria-hidden color={colors[color]} />
          ) : (
            <Icon
              name={isActive ? 'pause-circle' : 'play-circle'}
              size={SIZES.chip}
              color={color}
            />
          )}
        </Touchable>
        <SeekArea
          isEnabled={playback.noteId === noteId}
          onSeek={(fraction) => voicePlayer.seekTo(fraction * durationMs)}
        >
          <Waveform waveform={waveform} progress={positionMs / durationMs} color={color} />
        </SeekArea>
        <RateButton />
      </View>
      <AppText
        variant="badge"
        weight="regular"
        color={isOnPrimary ? 'onPrimary' : 'textSecondary'}
        isNumeric
        style={styles.time}
      >
        {formatPlaybackTime((positionMs || durationMs) / SECOND_MS)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, flexShrink: 1, paddingBottom: SPACING.xs },
  controls: { flexDirection: 'row', gap: SPACING.xs },
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
  seekArea: { flex: 1 },
  rate: {
    width: SIZES.chip,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  time: { marginTop: -SPACING.xs, marginLeft: SIZES.touchTarget + SPACING.xs },
});
