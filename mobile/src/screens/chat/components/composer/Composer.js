import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '../../../../components/ErrorBanner';
import { IconButton } from '../../../../components/IconButton';
import { SPACING } from '../../../../constants/theme';
import { useAttachmentPicker } from '../../hooks/useAttachmentPicker';
import { useDraft } from '../../hooks/useDraft';
import { useVoiceRecorder } from '../../hooks/useVoiceRecorder';
import { Quote } from '../Quote';
import { AttachmentSheet } from './AttachmentSheet';
import { TextBar } from './TextBar';
import { VoiceBar } from './VoiceBar';

export function Composer() {
  const { t } = useTranslation();
  const draft = useDraft();
  const picker = useAttachmentPicker();
  const recorder = useVoiceRecorder();

  return (
    <>
      <ErrorBanner error={recorder.error} />
      {draft.replyTo && (
        <View style={styles.reply}>
          <Quote message={draft.replyTo} style={styles.quote} />
          <IconButton
            icon="close"
            label={t('chat.composer.cancelReply')}
            color="textSecondary"
            onPress={() => draft.saveDraft({ replyTo: null })}
          />
        </View>
      )}
      {recorder.recording || recorder.note ? (
        <VoiceBar draft={draft} recorder={recorder} />
      ) : (
        <TextBar draft={draft} picker={picker} recorder={recorder} />
      )}
      <AttachmentSheet draft={draft} picker={picker} />
    </>
  );
}

const styles = StyleSheet.create({
  reply: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  quote: { flex: 1 },
});
