import { useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { usePersistedStore, useStoreValue } from '../../context/StoreContext';
import {
  getPositionSeconds,
  playbackStore,
  removePosition,
  upsertPosition,
} from '../../stores/playbackStore';
import { settingsStore } from '../../stores/settingsStore';
import { VideoPlayer } from './VideoPlayer';

// The position is saved during playback, because a phone that dies runs no clean-up.
const SAVE_INTERVAL_SECONDS = 3;

/**
 * A VideoPlayer that continues `videoId` where the user left it on this phone. It starts by itself
 * unless the data saver is on. Mount it with a `key` per video.
 */
export function ResumableVideoPlayer({ videoId, durationSeconds, onEnd, ...playerProps }) {
  const { reportError } = useDependencies();
  const store = usePersistedStore(playbackStore);
  const isDataSaverOn = useStoreValue(settingsStore, (state) => state.isDataSaverOn);
  const [savedSeconds] = useState(() => getPositionSeconds(store.getState(), videoId));

  function handleProgress(seconds) {
    const unsavedSeconds = Math.abs(seconds - getPositionSeconds(store.getState(), videoId));
    if (unsavedSeconds < SAVE_INTERVAL_SECONDS) return;
    store.saveState((state) => upsertPosition(state, videoId, seconds)).catch(reportError);
  }

  function handleEnd() {
    store.saveState((state) => removePosition(state, videoId)).catch(reportError);
    onEnd?.();
  }

  return (
    <VideoPlayer
      {...playerProps}
      shouldAutoplay={!isDataSaverOn}
      // Staff can replace a video with a shorter one.
      startPositionSeconds={savedSeconds < durationSeconds ? savedSeconds : 0}
      onProgress={handleProgress}
      onEnd={handleEnd}
    />
  );
}
