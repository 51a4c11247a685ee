// expo-audio without a microphone or a decoder.
import { act } from '@testing-library/react-native';
import { useState } from 'react';
import { writeCacheFile } from './fileSystem';
import { requestPermission } from './system';

export const RECORDED_BYTES = Buffer.from('recorded audio');

let audioMode = {};
let newestPlayer = null;

class AudioPlayer {
  listeners = new Set();
  uri = null;
  playing = false;
  playbackRate = 1;

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitStatus(changes) {
    const status = { playing: this.playing, isBuffering: false, currentTime: 0, ...changes };
    this.listeners.forEach((listener) => listener(status));
  }

  replace({ uri }) {
    this.uri = uri;
  }

  setPlaybackRate(rate) {
    this.playbackRate = rate;
  }

  play() {
    this.playing = true;
    this.emitStatus();
  }

  pause() {
    this.playing = false;
    this.emitStatus();
  }

  simulateFailure() {
    this.playing = false;
    return act(async () => this.emitStatus({ error: 'Source error' }));
  }
}

/** Every recording lasts three seconds. */
class AudioRecorder {
  uri = null;

  async prepareToRecordAsync() {
    this.uri = writeCacheFile(RECORDED_BYTES, 'm4a');
  }

  record() {
    if (!audioMode.allowsRecording) throw new Error('the audio mode does not allow recording');
  }

  getStatus() {
    return { durationMillis: 3000, metering: -10 };
  }

  async stop() {}
}

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };
export const requestRecordingPermissionsAsync = () => requestPermission('microphone');
export const useAudioRecorder = () => useState(() => new AudioRecorder())[0];
export const useAudioPlayer = () => useState(() => (newestPlayer = new AudioPlayer()))[0];
export const getAudioPlayer = () => newestPlayer;

export async function setAudioModeAsync(mode) {
  audioMode = mode;
}
