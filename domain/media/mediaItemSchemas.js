import { z } from 'zod';
import { idSchema, makeOptional, mediaUrlSchema, revisionSchema } from '../schemas/index.js';
import { contentDescriptionSchema, contentTitleSchema, videoSchema } from './contentSchemas.js';
import { MEDIA_TYPES } from './mediaTypes.js';

export const mediaItemFormSchema = z.object({
  type: z.enum(Object.keys(MEDIA_TYPES), 'field_required'),
  title: contentTitleSchema,
  description: makeOptional(contentDescriptionSchema),
  video: videoSchema,
  thumbUrl: makeOptional(mediaUrlSchema),
  isPublished: z.boolean(),
});

export const deleteMediaItemSchema = z.object({ requestId: idSchema, mediaItemId: idSchema });

export const saveMediaItemSchema = mediaItemFormSchema.extend({
  requestId: idSchema,
  mediaItemId: idSchema,
  expectedRevision: revisionSchema,
});
