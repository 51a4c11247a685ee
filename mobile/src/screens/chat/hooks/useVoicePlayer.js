import { SECOND_MS } from '@mapire/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useAudioPlayer } from 'expo-audio';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand';
import { useDependencies } from '../../../context/DependenciesContext';
import { useShowToast } from '../../../context/ToastContext';

const PLAYBACK_RATES = [1, 1.5, 2];
const PLAYER_OPTIONS = { updateInterval: 200 };

export const IDLE_PLAYBACK = { noteId: null, isPlaying: false, isBuffering: false, positionMs: 0 };

function createVoicePlayer(player, { enablePlayback }) {
  const store = createStore(() => ({ ...IDLE_PLAYBACK, rate: PLAYBACK_RATES[0], isEnabled: true }));

  function pausePlayback() {
    player.pause();
    store.setState({ isPlaying: false, isBuffering: false });
  }

  async function playNote(noteId, uri) {
    await enablePlayback();
    if (store.getState().noteId !== noteId) {
      player.replace({ uri });
      store.setState({ noteId, isBuffering: true, positionMs: 0 });
    }
    player.setPlaybackRate(store.getState().rate);
    player.play();
  }

  function selectNextRate() {
    const nextIndex = (PLAYBACK_RATES.indexOf(store.getState().rate) + 1) % PLAYBACK_RATES.length;
    store.setState({ rate: PLAYBACK_RATES[nextIndex] });
    player.setPlaybackRate(PLAYBACK_RATES[nextIndex]);
  }

  function applyStatus({ playing, isBuffering, currentTime, didJustFinish, error }) {
    if (didJustFinish || error) store.setState(IDLE_PLAYBACK);
    else store.setState({ isPlaying: playing, isBuffering, positionMs: currentTime * SECOND_MS });
  }

  const seekTo = (positionMs) => player.seekTo(positionMs / SECOND_MS);
  const setEnabled = (isEnabled) => store.setState({ isEnabled });
  return { store, playNote, pausePlayback, selectNextRate, seekTo, setEnabled, applyStatus };
}

/**
 * Returns the one player that the voice notes of a conversation share. Its state is in a zustand
 * `store`, so that progress re-renders only the note that is playing.
 */
export function useVoicePlayer() {
  const { t } = useTranslation();
  const { audio } = useDependencies().device;
  const navigation = useNavigation();
  const showToast = useShowToast();
  const player = useAudioPlayer(null, PLAYER_OPTIONS);
  const voicePlayer = useMemo(() => createVoicePlayer(player, audio), [player, audio]);

  useEffect(() => {
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      voicePlayer.applyStatus(status);
      if (status.error) showToast({ message: t('errors.voice_playback_failed'), isError: true });
    });
    return () => subscription.remove();
  }, [player, showToast, t, voicePlayer]);

  useEffect(
    () => navigation.addListener('blur', voicePlayer.pausePlayback),
    [navigation, voicePlayer],
  );

  return voicePlayer;
}
