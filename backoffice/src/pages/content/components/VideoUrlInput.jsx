import { Button, Group, TextInput } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { RefusalError, translateError } from '@mapire/domain/errors';
import { parseVideoUrl, requireValidVideoUrl } from '@mapire/domain/media';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLinkOutline } from 'react-icons/io5';
import { useDependencies } from '../../../hooks/useDependencies.js';
import { readVideo } from '../readVideo.js';

/** Calls `onChange` with a value of `videoSchema` once the typed link is known to play. */
export function VideoUrlInput({ onChange }) {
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
  });
  // The callback of `mutate` does not run after unmounting, so it never replaces a later choice.
  const submitUrl = () => mutate(undefined, { onSuccess: (video) => onChange(video) });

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
        onKeyDown={getHotkeyHandler([['Enter', submitUrl]])}
      />
      <Button variant="default" loading={isPending} onClick={submitUrl}>
        {t('content.video.useUrl')}
      </Button>
    </Group>
  );
}
