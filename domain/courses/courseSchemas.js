import { z } from 'zod';
import { contentDescriptionSchema, contentTitleSchema, videoSchema } from '../media/index.js';
import { centsSchema, MAX_PRICE_USD_CENTS, typedAmountSchema } from '../money/index.js';
import {
  idSchema,
  makeOptional,
  mediaUrlSchema,
  revisionSchema,
  singleLineTextSchema,
} from '../schemas/index.js';

export const MAX_LESSON_COUNT = 50;

const priceSchema = centsSchema.max(MAX_PRICE_USD_CENTS, 'amount_too_large');

const lessonsSchema = z
  .array(z.object({ id: idSchema, title: contentTitleSchema, video: videoSchema }))
  .max(MAX_LESSON_COUNT)
  .refine((lessons) => new Set(lessons.map(({ id }) => id)).size === lessons.length);

function createCourseSchema(fields) {
  return z
    .object({
      title: contentTitleSchema,
      description: contentDescriptionSchema,
      instructorName: singleLineTextSchema.min(1, 'field_required').max(60, 'text_too_long'),
      coverUrl: makeOptional(mediaUrlSchema),
      lessons: lessonsSchema,
      isPublished: z.boolean(),
      ...fields,
    })
    .refine(({ isPublished, lessons }) => !isPublished || lessons.length > 0, {
      path: ['isPublished'],
      message: 'course_lessons_required',
    });
}

export const courseFormSchema = createCourseSchema({
  priceUsdCents: typedAmountSchema.pipe(priceSchema),
});

export const saveCourseSchema = createCourseSchema({
  requestId: idSchema,
  courseId: idSchema,
  expectedRevision: revisionSchema,
  priceUsdCents: priceSchema,
});

export const deleteCourseSchema = z.object({ requestId: idSchema, courseId: idSchema });
