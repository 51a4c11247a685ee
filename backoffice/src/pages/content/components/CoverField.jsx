import { Box, Button, Group, Input } from '@mantine/core';
import { CONTENT_MEDIA_AREA } from '@mapire/domain/media';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components/FormField.jsx';
import { UploadButton } from '../../../components/UploadButton.jsx';
import { CoverImage, FIELD_PICTURE_WIDTH } from './CoverImage.jsx';

function CoverInput({ label, error, value: url, onChange, ref }) {
  const { t } = useTranslation();
  return (
    <Input.Wrapper label={label} labelElement="div" error={error}>
      <Group role="group" aria-label={label} gap="sm" my={4} wrap="nowrap">
        <CoverImage url={url} w={FIELD_PICTURE_WIDTH} bdrs="md" />
        <Box flex={1} miw={0}>
          <UploadButton
            ref={ref}
            kind="image"
            area={CONTENT_MEDIA_AREA}
            label={t(url ? 'content.cover.replace' : 'content.cover.upload')}
            onUploaded={(upload) => onChange(upload.url)}
          >
            {url && (
              <Button variant="subtle" color="error" onClick={() => onChange(null)}>
                {t('content.cover.remove')}
              </Button>
            )}
          </UploadButton>
        </Box>
      </Group>
    </Input.Wrapper>
  );
}

/** A FormField that holds the URL of an optional 16:9 picture. */
export function CoverField(props) {
  return <FormField component={CoverInput} {...props} />;
}
