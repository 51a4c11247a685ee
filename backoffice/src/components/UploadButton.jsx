import {
  Alert,
  Button,
  CloseButton,
  FileButton,
  Group,
  Progress,
  Stack,
  Text,
} from '@mantine/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudUploadOutline, IoInformationCircleOutline } from 'react-icons/io5';
import { useMediaUpload } from '../hooks/useMediaUpload.js';
import { MEDIA_KINDS } from '../utils/mediaKinds.js';
import { ErrorAlert } from './ErrorAlert.jsx';

function UploadProgress({ upload }) {
  const { t } = useTranslation();
  const label = t('forms.upload.progress', { fileName: upload.file.name });
  return (
    <Group gap="sm" wrap="nowrap">
      <Stack gap={4} flex={1} miw={0}>
        <Text size="xs" truncate>
          {label}
        </Text>
        <Progress aria-label={label} value={upload.progress * 100} animated />
      </Stack>
      <CloseButton size="lg" aria-label={t('forms.upload.cancel')} onClick={upload.cancel} />
    </Group>
  );
}

/**
 * Picks a file of `kind`, a key of MEDIA_KINDS, and uploads it to the media directory `area`, with
 * its progress and errors. Calls `onUploaded({ file, url, thumbnailUrl? })`. `children` are the
 * actions beside the button.
 */
export function UploadButton({ kind, area, label, onUploaded, ref, children }) {
  const { t } = useTranslation();
  const upload = useMediaUpload({ kind, area, onUploaded });
  const resetInputRef = useRef(null);

  function uploadFile(file) {
    if (file) upload.start(file);
    // Otherwise choosing the same file again, after a failure, fires no change event.
    resetInputRef.current();
  }

  if (!upload.isConfigured) {
    return (
      <Stack gap="xs" align="flex-start">
        <Alert color="neutral" icon={<IoInformationCircleOutline size={20} />} p="sm">
          {t('forms.upload.notConfigured')}
        </Alert>
        {children}
      </Stack>
    );
  }
  if (upload.isPending) return <UploadProgress upload={upload} />;

  return (
    <Stack gap="xs" align="flex-start">
      <Group gap="xs">
        <FileButton
          accept={MEDIA_KINDS[kind].accept}
          resetRef={resetInputRef}
          onChange={uploadFile}
        >
          {(buttonProps) => (
            <Button
              {...buttonProps}
              ref={ref}
              variant="default"
              leftSection={<IoCloudUploadOutline size={18} />}
            >
              {label}
            </Button>
          )}
        </FileButton>
        {children}
      </Group>
      <ErrorAlert error={upload.error} />
    </Stack>
  );
}
