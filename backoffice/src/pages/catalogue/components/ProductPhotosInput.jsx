import { ActionIcon, Box, Group, Image, Input, Stack } from '@mantine/core';
import { PRODUCT_MAX_IMAGE_COUNT } from '@mapire/domain/catalogue';
import { useTranslation } from 'react-i18next';
import { IoClose, IoStarOutline } from 'react-icons/io5';
import { UploadButton } from '../../../components/UploadButton.jsx';

const THUMBNAIL_SIZE = 84;

function PhotoAction({ icon: Icon, label, ...props }) {
  return (
    <ActionIcon
      variant="default"
      radius="xl"
      size={24}
      pos="absolute"
      top={4}
      aria-label={label}
      title={label}
      {...props}
    >
      <Icon size={14} />
    </ActionIcon>
  );
}

/** An input whose `value` is the list of image URLs, cover first. */
export function ProductPhotosInput({ value: imageUrls, onChange }) {
  const { t } = useTranslation('translation', { keyPrefix: 'catalogue.products.photos' });
  const listOtherUrls = (url) => imageUrls.filter((otherUrl) => otherUrl !== url);

  return (
    <Input.Wrapper
      label={t('label')}
      labelElement="div"
      description={t('hint', { maxCount: PRODUCT_MAX_IMAGE_COUNT })}
    >
      <Stack role="group" aria-label={t('label')} gap="xs" mt="xs">
        {imageUrls.length > 0 && (
          <Group gap={8}>
            {imageUrls.map((url, index) => (
              <Box key={url} pos="relative">
                <Image
                  src={url}
                  alt={t('position', { position: index + 1 })}
                  w={THUMBNAIL_SIZE}
                  h={THUMBNAIL_SIZE}
                  radius="md"
                />
                {index > 0 && (
                  <PhotoAction
                    icon={IoStarOutline}
                    label={t('makeCover', { position: index + 1 })}
                    left={4}
                    onClick={() => onChange([url, ...listOtherUrls(url)])}
                  />
                )}
                <PhotoAction
                  icon={IoClose}
                  label={t('remove', { position: index + 1 })}
                  right={4}
                  onClick={() => onChange(listOtherUrls(url))}
                />
              </Box>
            ))}
          </Group>
        )}
        {imageUrls.length < PRODUCT_MAX_IMAGE_COUNT && (
          <UploadButton
            kind="image"
            area="catalogue"
            onUploaded={({ url }) => onChange([...imageUrls, url])}
          />
        )}
      </Stack>
    </Input.Wrapper>
  );
}
