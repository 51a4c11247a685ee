import { RefusalError } from '@mapire/domain/errors';
import { RecordingPresets, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';

/** Mono AAC in .m4a at 240 KB a minute. The low preset is AMR on Android, which iOS cannot play. */
export const VOICE_RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  sampleRate: 22_050,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

/** `recorder` comes from expo-audio's `useAudioRecorder`. */
export async function startRecording(recorder) {
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) {
    throw new RefusalError('microphone_permission_denied', 'microphone permission denied');
  }
  try {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync(VOICE_RECORDING_OPTIONS);
    recorder.record();
  } catch (error) {
    throw new RefusalError('recording_failed', `starting the recorder failed: ${error.message}`);
  }
}

/** While recording is allowed, iOS plays through the earpiece. */
export function enablePlayback() {
  return setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
}

/** Returns the URI of the recorded file. */
export async function stopRecording(recorder) {
  try {
    await recorder.stop();
    await enablePlayback();
    return recorder.uri;
  } catch (error) {
    throw new RefusalError('recording_failed', `stopping the recorder failed: ${error.message}`);
  }
}
