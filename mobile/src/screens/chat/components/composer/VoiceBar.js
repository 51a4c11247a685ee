import { encodeLiveWaveform } from '@mapire/domain/chat';
import { formatPlaybackTime } from '@mapire/domain/media';
import { SECOND_MS } from '@mapire/domain/time';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { DiscardChangesSheet } from '../../../../components/DiscardChangesSheet';
import { Icon } from '../../../../components/Icon';
import { RADII, SIZES, SPACING } from '../../../../constants/theme';
import { useDependencies } from '../../../../context/DependenciesContext';
import { useColors } from '../../../../context/ThemeContext';
import { useAction } from '../../../../hooks/useAction';
import { persistVoiceNote } from '../../../../offline/chatAttachments';
import { VoiceNote } from '../VoiceNote';
import { Waveform } from '../Waveform';
import { ComposerRow } from './ComposerRow';

function RecordingMeter({ durationMs, samples }) {
  const { t } = useTranslation();
  const colors = useColors();
  // The screen timeout would send the app to the background, which ends the recording.
  useKeepAwake('voiceRecording', { suppressDeactivateWarnings: true });
  return (
    <View
      accessible
      role="timer"
      aria-label={t('chat.voice.recording')}
      style={[styles.meter, { backgroundColor: colors.errorTint }]}
    >
      <Icon name="mic" size="sm" color="error" />
      <AppText variant="label" color="error" isNumeric>
        {formatPlaybackTime(durationMs / SECOND_MS)}
      </AppText>
      <Waveform waveform={encodeLiveWaveform(samples)} color="error" />
    </View>
  );
}

/** Shows the recording, and then the note to hear, send or discard. */
export function VoiceBar({ draft, recorder }) {
  const { t } = useTranslation();
  const { device } = useDependencies();
  const { note, recording } = recorder;

  const sending = useAction(async () => {
    await draft.sendDraft([await persistVoiceNote(device, note)]);
    recorder.clearNote();
  });

  const discardAction = {
    icon: 'trash-outline',
    label: t('chat.voice.discard'),
    color: 'error',
    onPress: note ? recorder.clearNote : recorder.discardRecording,
  };
  const sendAction = { icon: 'send', label: t('chat.voice.send'), onPress: sending.run };
  const stopAction = { icon: 'stop', label: t('chat.voice.stop'), onPress: recorder.stopRecording };

  return (
    <>
      <ComposerRow
        isTopAligned
        secondaryAction={discardAction}
        mainAction={note ? sendAction : stopAction}
        errorMessage={sending.errorMessage}
      >
        {note ? <VoiceNote {...note} noteId={note.uri} /> : <RecordingMeter {...recording} />}
      </ComposerRow>
      <DiscardChangesSheet
        hasChanges
        title={t('chat.voice.leaveTitle')}
        message={t('chat.voice.leaveMessage')}
        confirmLabel={t('chat.discardConfirm')}
        cancelLabel={t('common.cancel')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  meter: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
});
