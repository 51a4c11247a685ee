import { encodeLiveWaveform } from '@mapire/domain/chat';
import { formatPlaybackTime } from '@mapire/domain/media';
import { SECOND_MS } from '@mapire/domain/time';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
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

/** While it is mounted, leaving the screen asks first. */
function LeaveConfirmation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [navigationAction, setNavigationAction] = useState(null);
  usePreventRemove(true, ({ data }) => setNavigationAction(data.action));

  return (
    <ConfirmSheet
      isOpen={navigationAction !== null}
      onClose={() => setNavigationAction(null)}
      title={t('chat.voice.leaveTitle')}
      message={t('chat.voice.leaveMessage')}
      confirmLabel={t('chat.voice.leaveConfirm')}
      onConfirm={() => navigation.dispatch(navigationAction)}
    />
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
      <LeaveConfirmation />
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
