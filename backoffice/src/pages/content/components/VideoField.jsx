import { Button, Group, Input, Stack, Text } from '@mantine/core';
import { CONTENT_MEDIA_AREA, formatFileSize, formatPlaybackTime } from '@mapire/domain/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSwapHorizontal } from 'react-icons/io5';
import { FormField } from '../../../components/FormField.jsx';
import { UploadButton } from '../../../components/UploadButton.jsx';
import { readVideo } from '../readVideo.js';
import { FIELD_PICTURE_WIDTH } from './CoverImage.jsx';
import { VideoPreview } from './VideoPreview.jsx';
import { VideoUrlInput } from './VideoUrlInput.jsx';

function SelectedVideo({ video, onReplace }) {
  const { t } = useTranslation();
  const source = video.sizeBytes
    ? formatFileSize(video.sizeBytes)
    : t('content.video.linked', { host: new URL(video.url).hostname });
  return (
    <Group gap="sm">
      <VideoPreview url={video.url} posterWidth={FIELD_PICTURE_WIDTH} radius="md" />
      <Button variant="default" leftSection={<IoSwapHorizontal size={18} />} onClick={onReplace}>
        {t('content.video.replace')}
      </Button>
      <Text size="sm" c="dimmed">
        {`${formatPlaybackTime(video.durationSeconds)} · ${source}`}
      </Text>
    </Group>
  );
}

function VideoInput({ label, error, value: video, onChange, ref }) {
  const { t } = useTranslation();
  const [previousVideo, setPreviousVideo] = useState(null);

  // The field is empty meanwhile, so a save cannot ignore a link that was typed but not applied.
  function startReplacement() {
    setPreviousVideo(video);
    onChange(null);
  }

  return (
    <Input.Wrapper label={label} labelElement="div" error={error}>
      <Stack role="group" aria-label={label} gap="xs" my={4}>
        {video ? (
          <SelectedVideo video={video} onReplace={startReplacement} />
        ) : (
          <>
            <UploadButton
              ref={ref}
              kind="video"
              area={CONTENT_MEDIA_AREA}
              label={t('content.video.upload')}
              onUploaded={async ({ url, file }) => onChange(await readVideo(url, file.size))}
            >
              {previousVideo && (
                <Button variant="subtle" onClick={() => onChange(previousVideo)}>
                  {t('content.video.keepPrevious')}
                </Button>
              )}
            </UploadButton>
            <VideoUrlInput onChange={onChange} />
          </>
        )}
      </Stack>
    </Input.Wrapper>
  );
}

/** A FormField for `videoSchema`: a video that is uploaded or given by URL, with its preview. */
export function VideoField(props) {
  return <FormField component={VideoInput} {...props} />;
}
