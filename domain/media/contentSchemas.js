import { z } from 'zod';
import { mediaUrlSchema, multilineTextSchema, singleLineTextSchema } from '../schemas/index.js';

// The fields that courses and media items share.

export const CONTENT_MEDIA_AREA = 'content';

const MAX_VIDEO_DURATION_SECONDS = 7 * 24 * 60 * 60;
const MAX_VIDEO_BYTES = 10 ** 12;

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
    durationSeconds: z.int().positive().max(MAX_VIDEO_DURATION_SECONDS),
    sizeBytes: z.int().positive().max(MAX_VIDEO_BYTES).nullable(),
  },
  'video_required',
);
