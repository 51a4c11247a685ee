import { z } from 'zod';
import {
  communityNameSchema,
  createPersonNameSchema,
  nationalIdSchema,
} from '../accounts/index.js';
import { getParish, METRO_STATION_NAMES } from '../areas/index.js';
import { parseInteger } from '../formats/index.js';
import { makeOptional, multilineTextSchema, singleLineTextSchema } from '../schemas/index.js';
import { MEGABYTE } from '../uploads/index.js';
import { getProblem, getSubcategory, REPORT_CATEGORIES } from './categories.js';

export const DESCRIPTION_MIN_LENGTH = 20;
export const DESCRIPTION_MAX_LENGTH = 1000;
export const REPORT_MAX_PHOTO_COUNT = 4;
export const REPORT_PHOTO_MAX_BYTES = 5 * MEGABYTE;

const classificationSchema = z
  .object({
    category: z.string().nullish(),
    subcategory: z.string('subcategory_required'),
    problemType: z.string().nullish(),
  })
  .refine(getSubcategory, { path: ['subcategory'], error: 'subcategory_required', abort: true })
  .refine(getProblem, { path: ['problemType'], error: 'problem_type_required' });

const descriptionSchema = z.object({
  description: multilineTextSchema
    .min(DESCRIPTION_MIN_LENGTH, 'description_too_short')
    .max(DESCRIPTION_MAX_LENGTH, 'description_too_long'),
});

const affectedCountSchema = z.preprocess(
  (value) => (typeof value === 'string' ? parseInteger(value) : value),
  z
    .int('affected_count_invalid')
    .min(2, 'affected_count_too_small')
    .max(1_000_000, 'affected_count_too_large'),
);

const modeSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('own') }),
  z.object({
    mode: z.literal('third_party'),
    affectedName: createPersonNameSchema('affected_name_required'),
    affectedId: makeOptional(nationalIdSchema),
  }),
  z.object({
    mode: z.literal('collective'),
    communityName: communityNameSchema,
    affectedCount: affectedCountSchema,
  }),
]);

const parishLocationSchema = z
  .object({
    category: z.enum(REPORT_CATEGORIES.map(({ id }) => id)).exclude(['metro']),
    parishId: z
      .string()
      .nullish()
      .refine((id) => id && getParish(id), 'parish_required'),
    address: makeOptional(singleLineTextSchema.max(300, 'address_too_long')),
    lat: makeOptional(z.number().min(-90).max(90)),
    lng: makeOptional(z.number().min(-180).max(180)),
    accuracyMeters: makeOptional(z.int().min(0)),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lng'],
    error: 'field_required',
  })
  .refine(({ address, lat }) => address !== null || lat !== null, {
    path: ['address'],
    error: 'location_required',
  });

const locationSchema = z.discriminatedUnion('category', [
  parishLocationSchema,
  z.object({
    category: z.literal('metro'),
    metroStation: z.enum(METRO_STATION_NAMES, 'metro_station_required'),
  }),
]);

const EMPTY_CONDITIONAL_FIELDS = {
  affectedName: null,
  affectedId: null,
  communityName: null,
  affectedCount: null,
  parishId: null,
  metroStation: null,
  address: null,
  lat: null,
  lng: null,
  accuracyMeters: null,
};

/**
 * The content of a report, for the form and for `submitReport`. The output has every field; one
 * that does not apply to the category or the mode is null.
 */
export const reportSchema = classificationSchema
  .and(descriptionSchema)
  .and(modeSchema)
  .and(locationSchema)
  .transform((report) => ({
    ...EMPTY_CONDITIONAL_FIELDS,
    ...report,
    problemType: report.category === 'services' ? report.problemType : null,
  }));
