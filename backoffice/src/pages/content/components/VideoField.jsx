import { Button, Group, Input, Stack, Text, TextInput } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { RefusalError, translateError } from '@mapire/domain/errors';
import {
  CONTENT_MEDIA_AREA,
  formatFileSize,
  formatPlaybackTime,
  parseVideoUrl,
  requireValidVideoUrl,
} from '@mapire/domain/media';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLinkOutline } from 'react-icons/io5';
import { FormField } from '../../../components/FormField.jsx';
import { UploadButton } from '../../../components/UploadButton.jsx';
import { useDependencies } from '../../../hooks/useDependencies.js';
import { readVideo } from '../readVideo.js';
import { VideoPreview } from './VideoPreview.jsx';

function VideoUrlInput({ onChange }) {
  const { t } = useTranslation();
  const { mediaStore } = useDependencies();
  const [text, setText] = useState('');

  async function readLinkedVideo() {
    const url = parseVideoUrl(text);
    if (!url) throw new RefusalError('video_url_invalid', `text "${text}" is not a URL`);
    requireValidVideoUrl({ url, sizeBytes: null }, mediaStore);
    return readVideo(url, null);
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: readLinkedVideo,
    networkMode: 'always',
    onSuccess: (video) => onChange(video),
  });

  return (
    <Group gap="xs" align="flex-start">
      <TextInput
        flex={1}
        inputMode="url"
        aria-label={t('content.video.url')}
        placeholder={t('content.video.urlPlaceholder')}
        leftSection={<IoLinkOutline size={18} />}
        value={text}
        error={error && translateError(t, error)}
        onChange={(event) => setText(event.target.value)}
        // Enter would otherwise submit the whole form.
        onKeyDown={getHotkeyHandler([['Enter', () => mutate()]])}
      />
      <Button variant="default" loading={isPending} onClick={() => mutate()}>
        {t('content.video.useUrl')}
      </Button>
    </Group>
  );
}

function ChosenVideo({ video, onReplace }) {
  const { t } = useTranslation();
  const source = video.sizeBytes
    ? formatFileSize(video.sizeBytes)
    : t('content.video.linked', { host: new URL(video.url).hostname });
  return (
    <Group gap="sm">
      <VideoPreview url={video.url} w={208} bdrs="md" />
      <Stack gap="xs" align="flex-start">
        <Text size="sm" c="dimmed">
          {`${formatPlaybackTime(video.durationSeconds)} · ${source}`}
        </Text>
        <Button variant="default" onClick={onReplace}>
          {t('content.video.replace')}
        </Button>
      </Stack>
    </Group>
  );
}

function VideoInput({ label, error, value, onChange, ref }) {
  const [isReplacing, setIsReplacing] = useState(false);

  function selectVideo(video) {
    setIsReplacing(false);
    onChange(video);
  }

  return (
    <Input.Wrapper label={label} labelElement="div" error={error}>
      <Stack role="group" aria-label={label} gap="xs" my={4}>
        {value && <ChosenVideo video={value} onReplace={() => setIsReplacing(true)} />}
        {(!value || isReplacing) && (
          <>
            <UploadButton
              ref={ref}
              kind="video"
              area={CONTENT_MEDIA_AREA}
              onUploaded={async ({ url, file }) => selectVideo(await readVideo(url, file.size))}
            />
            <VideoUrlInput onChange={selectVideo} />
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
