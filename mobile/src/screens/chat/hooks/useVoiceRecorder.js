import { encodeWaveform, VOICE_MAX_DURATION_MS } from '@mapire/domain/chat';
import { useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDependencies } from '../../../context/DependenciesContext';
import { useAction } from '../../../hooks/useAction';
import { useConversationContext } from '../ConversationContext';

const SAMPLE_INTERVAL_MS = 150;

/**
 * Records one voice note. `recording` is `{ durationMs, samples }` while the microphone is on, and
 * `note` is `{ uri, durationMs, waveform }` from then until `clearNote`.
 */
export function useVoiceRecorder() {
  const { audio, haptics, network } = useDependencies().device;
  const { voicePlayer } = useConversationContext();
  const recorder = useAudioRecorder(audio.VOICE_RECORDING_OPTIONS);
  const [recording, setRecording] = useState(null);
  const [note, setNote] = useState(null);
  const isRecording = recording !== null;

  const stopping = useAction(
    async ({ isDiscarded = false } = {}) => {
      const uri = await audio.stopRecording(recorder);
      const { durationMs, samples } = recording;
      if (!isDiscarded) setNote({ uri, durationMs, waveform: encodeWaveform(samples) });
    },
    { onSettled: () => setRecording(null) },
  );

  const starting = useAction(async () => {
    stopping.reset();
    voicePlayer.pausePlayback();
    haptics.playSelectionFeedback();
    await audio.startRecording(recorder);
    setRecording({ durationMs: 0, samples: [] });
  });

  // Playing a note changes the audio mode, which on iOS stops the recorder.
  useEffect(() => {
    voicePlayer.setEnabled(!isRecording);
    return () => voicePlayer.setEnabled(true);
  }, [isRecording, voicePlayer]);

  const finishRecording = useEffectEvent(() => stopping.run());

  useEffect(() => {
    if (!isRecording) return undefined;
    const timer = setInterval(() => {
      const { durationMillis: durationMs, metering = -Infinity } = recorder.getStatus();
      setRecording((current) => current && { durationMs, samples: [...current.samples, metering] });
      if (durationMs >= VOICE_MAX_DURATION_MS) finishRecording();
    }, SAMPLE_INTERVAL_MS);
    // The system takes the microphone from an app in the background, as for an incoming call.
    const unsubscribe = network.subscribeToAppState(({ isForeground }) => {
      if (!isForeground) finishRecording();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isRecording, network, recorder]);

  return {
    recording,
    note,
    error: starting.error ?? stopping.error,
    startRecording: starting.run,
    stopRecording: stopping.run,
    discardRecording: () => stopping.run({ isDiscarded: true }),
    clearError() {
      starting.reset();
      stopping.reset();
    },
    clearNote() {
      voicePlayer.pausePlayback();
      setNote(null);
    },
  };
}
