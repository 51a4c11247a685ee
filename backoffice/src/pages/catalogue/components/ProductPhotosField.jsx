import { ActionIcon, Badge, Box, Group, Image, Input, Stack } from '@mantine/core';
import { CATALOGUE_MEDIA_AREA, PRODUCT_MAX_IMAGE_COUNT } from '@mapire/domain/catalogue';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IoClose, IoStarOutline } from 'react-icons/io5';
import { UploadButton } from '../../../components/UploadButton.jsx';

const KEY_PREFIX = 'catalogue.products.photos';
const TILE_SIZE = 88;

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

function PhotoTile({ thumbnailUrl, position, onMakeCover, onRemove }) {
  const { t } = useTranslation('translation', { keyPrefix: KEY_PREFIX });
  return (
    <Box pos="relative">
      <Image
        src={thumbnailUrl}
        alt={t('position', { position })}
        w={TILE_SIZE}
        h={TILE_SIZE}
        radius="md"
      />
      {position === 1 ? (
        <Badge variant="filled" pos="absolute" left={4} bottom={4} h={20} px={8}>
          {t('cover')}
        </Badge>
      ) : (
        <PhotoAction
          icon={IoStarOutline}
          label={t('makeCover', { position })}
          left={4}
          onClick={onMakeCover}
        />
      )}
      <PhotoAction icon={IoClose} label={t('remove', { position })} right={4} onClick={onRemove} />
    </Box>
  );
}

/** Edits the parallel fields `images` and `thumbnails` as one list of photos, cover first. */
export function ProductPhotosField({ control }) {
  const { t } = useTranslation('translation', { keyPrefix: KEY_PREFIX });
  const { field: images } = useController({ control, name: 'images' });
  const { field: thumbnails } = useController({ control, name: 'thumbnails' });
  const photos = images.value.map((url, index) => ({ url, thumbnailUrl: thumbnails.value[index] }));

  function setPhotos(editedPhotos) {
    images.onChange(editedPhotos.map(({ url }) => url));
    thumbnails.onChange(editedPhotos.map(({ thumbnailUrl }) => thumbnailUrl));
  }

  return (
    <Input.Wrapper
      label={t('label')}
      labelElement="div"
      description={t('hint', { maxCount: PRODUCT_MAX_IMAGE_COUNT })}
    >
      <Stack role="group" aria-label={t('label')} gap="xs" mt="xs">
        {photos.length > 0 && (
          <Group gap={8}>
            {photos.map((photo, index) => (
              <PhotoTile
                key={photo.url}
                thumbnailUrl={photo.thumbnailUrl}
                position={index + 1}
                onMakeCover={() => setPhotos([photo, ...photos.toSpliced(index, 1)])}
                onRemove={() => setPhotos(photos.toSpliced(index, 1))}
              />
            ))}
          </Group>
        )}
        {photos.length < PRODUCT_MAX_IMAGE_COUNT && (
          <UploadButton
            kind="imageWithThumbnail"
            area={CATALOGUE_MEDIA_AREA}
            label={t('upload')}
            onUploaded={(photo) => setPhotos([...photos, photo])}
          />
        )}
      </Stack>
    </Input.Wrapper>
  );
}
