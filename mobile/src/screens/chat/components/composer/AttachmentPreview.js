import { formatFileSize } from '@mapire/domain/media';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconText } from '../../../../components/IconText';
import { MessageInput } from '../../../../components/MessageInput';
import { Photo } from '../../../../components/Photo';
import { PhotoStrip } from '../../../../components/PhotoStrip';
import { VideoPlayer } from '../../../../components/video/VideoPlayer';
import { RADII } from '../../../../constants/theme';
import { useDependencies } from '../../../../context/DependenciesContext';
import { useAction } from '../../../../hooks/useAction';
import { ComposerRow } from './ComposerRow';

export const PREVIEW_HEIGHT = 240;

function PickedFiles({ attachments }) {
  const { files } = useDependencies().device;
  const uris = attachments.map(({ file }) => files.getFileUri(file.name));
  const [{ kind, media }] = attachments;
  if (kind === 'video') {
    return (
      <VideoPlayer
        uri={uris[0]}
        posterUri={media.thumbnail}
        fullscreenOrientation="default"
        style={styles.preview}
      />
    );
  }
  if (uris.length > 1) return <PhotoStrip uris={uris} />;
  return <Photo uri={uris[0]} contentFit="contain" style={styles.preview} />;
}

/** The picked files with their caption, which is the conversation's draft. */
export function AttachmentPreview({ attachments, draft, onSent }) {
  const { t } = useTranslation();
  const sending = useAction(() => draft.sendDraft(attachments), { onSuccess: onSent });
  const totalBytes = attachments.reduce((total, { media }) => total + media.sizeBytes, 0);
  const sendLabel = t(`chat.attachments.${attachments[0].kind}`, { count: attachments.length });

  return (
    <>
      <PickedFiles attachments={attachments} />
      <IconText icon="cellular-outline">
        {t('chat.attachments.dataUsage', { size: formatFileSize(totalBytes) })}
      </IconText>
      <ComposerRow
        mainAction={{ icon: 'send', label: sendLabel, onPress: sending.run }}
        errorMessage={sending.errorMessage}
      >
        <MessageInput
          label={t('chat.attachments.caption')}
          value={draft.text}
          onChangeText={(text) => draft.saveDraft({ text })}
        />
      </ComposerRow>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT, borderRadius: RADII.card },
});
