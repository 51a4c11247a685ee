import { Badge, Select, Stack, Text, Textarea } from '@mantine/core';
import { MEDIA_TYPES, mediaItemFormSchema } from '@mapire/domain/media';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components/FormField.jsx';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { ContentDrawer } from './ContentDrawer.jsx';
import { CoverField } from './CoverField.jsx';
import { CoverImage } from './CoverImage.jsx';
import { VideoField } from './VideoField.jsx';
import { VideoPreview } from './VideoPreview.jsx';

const TYPE_OPTIONS = Object.entries(MEDIA_TYPES).map(([value, { label }]) => ({ value, label }));

const NEW_ITEM_VALUES = {
  type: null,
  title: '',
  description: '',
  video: null,
  thumbUrl: null,
  isPublished: false,
};

function buildFormValues(item) {
  return {
    type: item.type,
    title: item.title,
    description: item.description ?? '',
    video: { url: item.videoUrl, durationSeconds: item.durationSeconds, sizeBytes: item.sizeBytes },
    thumbUrl: item.thumbUrl,
    isPublished: item.status === 'published',
  };
}

function MediaItemPreview({ control }) {
  const { t } = useTranslation();
  const { type, title, description, video, thumbUrl } = useWatch({ control });
  return (
    <>
      {video ? (
        <VideoPreview url={video.url} posterUrl={thumbUrl} />
      ) : (
        <CoverImage url={thumbUrl} />
      )}
      <Stack gap="xs" p="md">
        {type && <Badge color={MEDIA_TYPES[type].tone}>{MEDIA_TYPES[type].label}</Badge>}
        <Text fz="h2" fw={700}>
          {title || t('content.untitled')}
        </Text>
        <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
          {description}
        </Text>
      </Stack>
    </>
  );
}

export function MediaItemEditor({ id, savedDocument, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(
    mediaItemFormSchema,
    savedDocument ? buildFormValues(savedDocument) : NEW_ITEM_VALUES,
  );
  const { control } = form;

  return (
    <ContentDrawer
      title={t(savedDocument ? 'content.mediaItems.edit' : 'content.mediaItems.create')}
      form={form}
      savedDocument={savedDocument}
      functionNames={{ save: 'saveMediaItem', delete: 'deleteMediaItem' }}
      idInput={{ mediaItemId: id }}
      preview={<MediaItemPreview control={control} />}
      onClose={onClose}
    >
      <FormField control={control} name="title" label={t('content.titleField')} data-autofocus />
      <FormField
        component={Select}
        control={control}
        name="type"
        label={t('content.mediaItems.type')}
        data={TYPE_OPTIONS}
        allowDeselect={false}
      />
      <FormField
        component={Textarea}
        control={control}
        name="description"
        label={t('content.mediaItems.description')}
        autosize
        minRows={3}
      />
      <VideoField control={control} name="video" label={t('content.mediaItems.column')} />
      <CoverField control={control} name="thumbUrl" label={t('content.mediaItems.thumbnail')} />
    </ContentDrawer>
  );
}
