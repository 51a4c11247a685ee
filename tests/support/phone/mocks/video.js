// expo-video without a decoder. A test drives a player through the `simulate…` methods.
import { act, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { createPhotoAsset } from '../photos';

const mountedPlayers = new Set();

class VideoPlayer {
  listeners = new Set();
  status = 'loading';
  playing = false;
  currentTime = 0;
  playbackRate = 1;
  isFullscreen = false;
  isReleased = false;

  constructor(uri) {
    this.uri = uri;
  }

  addListener(eventName, callback) {
    const listener = { eventName, callback };
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play() {
    this.playing = true;
  }

  /** Every video is 16:9. As on iOS, one that is still loading gives no thumbnail. */
  async generateThumbnailsAsync(_times, { maxWidth }) {
    if (this.status !== 'readyToPlay') return [];
    const size = { width: maxWidth, height: (maxWidth * 9) / 16 };
    return [await createPhotoAsset(size)];
  }

  callListeners(eventName, payload) {
    [...this.listeners]
      .filter((listener) => listener.eventName === eventName)
      .forEach(({ callback }) => callback(payload));
  }

  emitEvent(eventName, payload) {
    return act(async () => this.callListeners(eventName, payload));
  }

  /** `status` is "loading", "readyToPlay" or "error". */
  simulateStatus(status) {
    this.status = status;
    return this.emitEvent('statusChange', { status });
  }

  simulateProgress(currentTime) {
    this.currentTime = currentTime;
    return this.emitEvent('timeUpdate', { currentTime });
  }

  simulateEnd() {
    this.playing = false;
    return this.emitEvent('playToEnd');
  }

  release() {
    this.playing = false;
    this.isReleased = true;
    mountedPlayers.delete(this);
  }
}

/** Unlike a mounted player, this one loads without a `simulate…` call. */
export function createVideoPlayer(uri) {
  const player = new VideoPlayer(uri);
  setTimeout(() => {
    player.status = 'readyToPlay';
    player.callListeners('statusChange', { status: player.status });
  });
  return player;
}

export function useVideoPlayer(uri, setUpPlayer) {
  const [player] = useState(() => {
    const newPlayer = new VideoPlayer(uri);
    setUpPlayer(newPlayer);
    return newPlayer;
  });
  useEffect(() => {
    mountedPlayers.add(player);
    return () => player.release();
  }, [player]);
  return player;
}

export function VideoView({ ref, player, onFullscreenEnter, onFullscreenExit }) {
  useImperativeHandle(ref, () => ({
    async enterFullscreen() {
      player.isFullscreen = true;
      onFullscreenEnter();
    },
    async exitFullscreen() {
      player.isFullscreen = false;
      onFullscreenExit();
    },
  }));
  return null;
}

export function countVideoPlayers() {
  return mountedPlayers.size;
}

/** Waits for a player to be mounted, and returns the newest. It starts in the "loading" status. */
export function findVideoPlayer() {
  return waitFor(() => {
    if (mountedPlayers.size === 0) throw new Error('no video player is mounted');
    return [...mountedPlayers].at(-1);
  });
}

/** Lets the newest player finish loading, and returns it once it plays. */
export async function findPlayingVideo() {
  const player = await findVideoPlayer();
  await player.simulateStatus('readyToPlay');
  await waitFor(() => expect(player.playing).toBe(true));
  return player;
}
