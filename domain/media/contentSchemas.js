import { z } from 'zod';
import { mediaUrlSchema, multilineTextSchema, singleLineTextSchema } from '../schemas/index.js';

// The fields that courses and media items share.

export const CONTENT_MEDIA_AREA = 'content';

export const contentTitleSchema = singleLineTextSchema
  .min(1, 'field_required')
  .max(100, 'text_too_long');

export const contentDescriptionSchema = multilineTextSchema
  .min(1, 'field_required')
  .max(1000, 'text_too_long');

/** `sizeBytes` is null for a video given by URL. */
export const videoSchema = z.object(
  {
    url: mediaUrlSchema,
    durationSeconds: z.int().positive(),
    sizeBytes: z.int().positive().nullable(),
  },
  'video_required',
);

/** The `revision` that the editor loaded, or 0 for a new document. */
export const revisionSchema = z.int().min(0);
