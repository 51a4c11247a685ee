import { z } from 'zod';
import { calculatePercentage, MAX_PRICE_USD_CENTS } from '../money/index.js';
import {
  idSchema,
  makeOptional,
  mediaUrlSchema,
  multilineTextSchema,
  revisionSchema,
  singleLineTextSchema,
} from '../schemas/index.js';

export const PRODUCT_CATEGORY_LABELS = {
  technology: 'Tecnología',
  home: 'Hogar',
  fashion: 'Moda',
  food: 'Alimentos',
  health: 'Salud',
  sports: 'Deportes',
  services: 'Servicios',
};

export const CATALOGUE_MEDIA_AREA = 'catalogue';
export const PRODUCT_MAX_IMAGE_COUNT = 6;
const MAX_STOCK = 1_000_000;
const LOW_STOCK_THRESHOLD = 10;

/** A service is redeemed at its merchant's store, so it is never delivered. */
export function isService(product) {
  return product.category === 'services';
}

export function isStockLow({ stock }) {
  return stock <= LOW_STOCK_THRESHOLD;
}

/** Returns the small copy of the cover, or null. `thumbnails` is in the order of `images`. */
export function getThumbnailUrl(product) {
  return product.thumbnails[0] ?? null;
}

/** Returns the USD cents of one unit after its discount. */
export function calculateUsdPrice({ priceUsdCents, discountPct }) {
  return calculatePercentage(priceUsdCents, 100 - discountPct);
}

const percentageSchema = z.int().min(0, 'percentage_invalid').max(100, 'percentage_invalid');
const photoUrlsSchema = z.array(mediaUrlSchema).max(PRODUCT_MAX_IMAGE_COUNT);

/** The fields that staff edit. Stock is not one of them: it only changes by `stockDelta`. */
export const productSchema = z
  .object({
    merchantId: z.string('field_required').pipe(idSchema),
    category: z.enum(Object.keys(PRODUCT_CATEGORY_LABELS), 'field_required'),
    name: singleLineTextSchema.min(1, 'field_required').max(80, 'text_too_long'),
    description: multilineTextSchema.min(1, 'field_required').max(1000, 'text_too_long'),
    keywords: makeOptional(singleLineTextSchema.max(80, 'text_too_long')),
    priceUsdCents: z
      .int()
      .min(1, 'price_out_of_range')
      .max(MAX_PRICE_USD_CENTS, 'price_out_of_range'),
    discountPct: percentageSchema,
    cashbackPct: percentageSchema,
    pointsEarned: z.int().min(0).max(100_000, 'number_too_large'),
    financingEligible: z.boolean(),
    stadiumEligible: z.boolean(),
    images: photoUrlsSchema,
    thumbnails: photoUrlsSchema,
    active: z.boolean(),
  })
  .refine((product) => !(product.stadiumEligible && isService(product)), {
    path: ['stadiumEligible'],
    error: 'stadium_service_invalid',
  });

export const stockSchema = z.int().min(0).max(MAX_STOCK, 'number_too_large');

export const saveProductSchema = productSchema
  .safeExtend({
    requestId: idSchema,
    productId: idSchema,
    expectedRevision: revisionSchema,
    stockDelta: z.int().min(-MAX_STOCK).max(MAX_STOCK),
  })
  .refine(({ images, thumbnails }) => images.length === thumbnails.length);
