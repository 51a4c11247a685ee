import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BRAND_COLORS } from '../../constants/theme';
import { useIsOffline } from '../../context/NetworkContext';
import { FailureOverlay, PosterOverlay } from './PlayerOverlays';
import { PlayerToolbar } from './PlayerToolbar';
import { VideoPlayback } from './VideoPlayback';

export const VIDEO_ASPECT_RATIO = 16 / 9;

/**
 * A video with the platform's controls and its buffering, failed and offline states. It downloads
 * nothing until the user taps the poster (or `shouldAutoplay` is set), and stops when the screen
 * loses focus. Mount it with a `key` per video. `style` replaces the 16:9 size, and
 * `onPlaybackRateChange` adds a toolbar with the speeds and a full-screen button.
 */
export function VideoPlayer({
  uri,
  posterUri,
  shouldAutoplay = false,
  startPositionSeconds = 0,
  playbackRate = 1,
  fullscreenOrientation = 'landscape',
  onPlaybackRateChange,
  onProgress,
  onEnd,
  style = styles.widescreen,
}) {
  const isOffline = useIsOffline() && uri.startsWith('http');
  const viewRef = useRef(null);
  const lastPositionSeconds = useRef(startPositionSeconds);
  const [playback, setPlayback] = useState({
    status: shouldAutoplay && !isOffline ? 'started' : 'stopped',
    startPositionSeconds,
  });

  useFocusEffect(useCallback(() => () => setPlayback({ status: 'stopped' }), []));

  function startPlayback() {
    setPlayback({ status: 'started', startPositionSeconds: lastPositionSeconds.current });
  }

  function handleProgress(positionSeconds) {
    lastPositionSeconds.current = positionSeconds;
    onProgress?.(positionSeconds);
  }

  function handleEnd() {
    lastPositionSeconds.current = 0;
    onEnd?.();
  }

  // A video that stopped offline has not failed: its poster returns with the connection.
  function handleFailure() {
    setPlayback({ status: isOffline ? 'stopped' : 'failed' });
  }

  function renderContent() {
    if (playback.status === 'started') {
      return (
        <VideoPlayback
          uri={uri}
          posterUri={posterUri}
          viewRef={viewRef}
          playbackRate={playbackRate}
          fullscreenOrientation={fullscreenOrientation}
          startPositionSeconds={playback.startPositionSeconds}
          isOffline={isOffline}
          onProgress={handleProgress}
          onEnd={handleEnd}
          onFailure={handleFailure}
        />
      );
    }
    if (playback.status === 'failed' || isOffline)
      return <FailureOverlay isOffline={isOffline} onRetry={startPlayback} />;
    return <PosterOverlay posterUri={posterUri} onPlay={startPlayback} />;
  }

  return (
    <>
      <View style={[styles.frame, style]}>{renderContent()}</View>
      {onPlaybackRateChange && (
        <PlayerToolbar
          playbackRate={playbackRate}
          onPlaybackRateChange={onPlaybackRateChange}
          isStarted={playback.status === 'started'}
          onFullscreen={() => viewRef.current.enterFullscreen()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: BRAND_COLORS.black },
  widescreen: { width: '100%', aspectRatio: VIDEO_ASPECT_RATIO },
});
