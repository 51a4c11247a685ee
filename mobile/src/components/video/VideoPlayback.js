import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { BufferingOverlay } from './PlayerOverlays';

const BUFFERING_TIMEOUT_MS = 45_000;
const OFFLINE_BUFFERING_TIMEOUT_MS = 3000;
const PROGRESS_INTERVAL_SECONDS = 1;

// expo-video is controlled by assigning to the properties of its native player object.
function updatePlayer(player, properties) {
  Object.assign(player, properties);
}

/** One playback attempt: it plays from `startPositionSeconds`, and frees the player on unmount. */
export function VideoPlayback({
  uri,
  posterUri,
  viewRef,
  startPositionSeconds,
  playbackRate,
  fullscreenOrientation,
  isOffline,
  onProgress,
  onEnd,
  onFailure,
}) {
  const player = useVideoPlayer(uri, (newPlayer) =>
    updatePlayer(newPlayer, { timeUpdateEventInterval: PROGRESS_INTERVAL_SECONDS }),
  );
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasLoaded, setHasLoaded] = useState(false);
  if (status === 'readyToPlay' && !hasLoaded) setHasLoaded(true);
  const isBuffering = !hasLoaded || status === 'loading';
  const reportFailure = useEffectEvent(onFailure);
  const isFullscreen = useRef(false);

  // Full screen hides the next action and the error. On Android, only a player listener can exit it.
  function exitFullscreen() {
    if (isFullscreen.current) viewRef.current.exitFullscreen();
  }

  useEventListener(player, 'statusChange', (event) => event.status === 'error' && exitFullscreen());
  useEventListener(player, 'playToEnd', () => {
    exitFullscreen();
    onEnd();
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (player.playing) onProgress(currentTime);
  });

  useEffect(() => updatePlayer(player, { playbackRate }), [player, playbackRate]);

  useEffect(
    () => updatePlayer(player, { currentTime: startPositionSeconds }),
    [player, startPositionSeconds],
  );

  // On a slow link, the user can switch to another app before the video has loaded.
  useEffect(() => {
    if (hasLoaded && AppState.currentState !== 'background') player.play();
  }, [player, hasLoaded]);

  useEffect(() => {
    if (status === 'error') reportFailure();
  }, [status]);

  // A connection that is up and passes no traffic may never raise a player error.
  useEffect(() => {
    if (!isBuffering) return undefined;
    const timeoutMs = isOffline ? OFFLINE_BUFFERING_TIMEOUT_MS : BUFFERING_TIMEOUT_MS;
    const timer = setTimeout(() => reportFailure(), timeoutMs);
    return () => clearTimeout(timer);
  }, [isBuffering, isOffline]);

  return (
    <>
      <VideoView
        ref={viewRef}
        player={player}
        nativeControls={hasLoaded}
        contentFit="contain"
        fullscreenOptions={{ enable: true, orientation: fullscreenOrientation }}
        onFullscreenEnter={() => (isFullscreen.current = true)}
        onFullscreenExit={() => (isFullscreen.current = false)}
        style={styles.view}
      />
      {isBuffering && <BufferingOverlay posterUri={hasLoaded ? null : posterUri} />}
    </>
  );
}

const styles = StyleSheet.create({
  view: { width: '100%', height: '100%' },
});
