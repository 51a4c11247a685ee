import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import { MessageInput } from '../../../../components/MessageInput';
import { useAction } from '../../../../hooks/useAction';
import { useCanUploadMedia } from '../../../../hooks/useCapabilities';
import { ATTACHMENT_SOURCES } from '../../hooks/useAttachmentPicker';
import { ComposerRow } from './ComposerRow';

export function TextBar({ draft, picker, recorder }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const sending = useAction(() => draft.sendDraft());
  const isBlank = draft.text.trim() === '';
  const offersMedia = useCanUploadMedia() && isBlank;

  const repliedMessageId = draft.replyTo?.id;
  useEffect(() => {
    if (repliedMessageId) inputRef.current.focus();
  }, [repliedMessageId]);

  function handleChangeText(text) {
    if (sending.error) sending.reset();
    if (recorder.error) recorder.clearError();
    draft.saveDraft({ text });
  }

  const attachAction = {
    icon: 'add',
    label: t('chat.attachments.title'),
    color: 'primary',
    onPress: picker.sheet.open,
  };
  const recordAction = {
    icon: 'mic',
    label: t('chat.voice.record'),
    onPress: recorder.startRecording,
  };
  const sendAction = {
    icon: 'send',
    label: t('chat.composer.send'),
    isDisabled: isBlank,
    onPress: sending.run,
  };
  const cameraButton = (
    <IconButton
      icon="camera-outline"
      label={t('chat.attachments.capturePhoto')}
      color="textSecondary"
      onPress={() => picker.picking.run(ATTACHMENT_SOURCES.capturePhoto)}
      style={styles.cameraButton}
    />
  );

  return (
    <ComposerRow
      secondaryAction={attachAction}
      mainAction={offersMedia ? recordAction : sendAction}
      errorMessage={sending.errorMessage}
    >
      <MessageInput
        ref={inputRef}
        label={t('chat.composer.label')}
        value={draft.text}
        onChangeText={handleChangeText}
        trailing={offersMedia && cameraButton}
      />
    </ComposerRow>
  );
}

const styles = StyleSheet.create({
  // Overlaps the input's border, so that the input keeps its height when the button goes.
  cameraButton: { marginVertical: -1 },
});
