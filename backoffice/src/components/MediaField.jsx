import { Box, Image, Input, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { FormField } from './FormField.jsx';
import { UploadButton } from './UploadButton.jsx';

const PREVIEW_PROPS = { w: 240, h: 135, bdrs: 'md' };

function MediaPreview({ kind, url }) {
  if (kind === 'image') return <Image src={url} alt="" {...PREVIEW_PROPS} />;
  return (
    <Box component="video" src={url} controls preload="metadata" bg="black" {...PREVIEW_PROPS} />
  );
}

function MediaInput({ kind, area, label, description, error, value, onChange, onUploaded, ref }) {
  const { t } = useTranslation();

  function handleUploaded(upload) {
    onChange(upload.url);
    return onUploaded?.(upload);
  }

  return (
    <Input.Wrapper label={label} labelElement="div" description={description} error={error}>
      <Stack role="group" aria-label={label} gap="xs" my={4}>
        {value && <MediaPreview kind={kind} url={value} />}
        <UploadButton
          ref={ref}
          kind={kind}
          area={area}
          label={value ? t(`forms.upload.replace.${kind}`) : undefined}
          onUploaded={handleUploaded}
        />
      </Stack>
    </Input.Wrapper>
  );
}

/** A FormField that holds the URL of one uploaded file. See UploadButton for its other props. */
export function MediaField(props) {
  return <FormField component={MediaInput} {...props} />;
}
