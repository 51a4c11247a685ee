import { z } from 'zod';
import { idSchema, revisionSchema, singleLineTextSchema } from '../schemas/index.js';

export const MERCHANT_MAX_STORE_COUNT = 30;
export const MERCHANT_MAX_GAME_COUNT = 60;

const nameSchema = singleLineTextSchema.min(1, 'field_required').max(80, 'text_too_long');
const epochMsSchema = z.int().min(Date.UTC(2020, 0)).max(Date.UTC(2100, 0));

const storeSchema = z.object({
  id: idSchema,
  name: nameSchema,
  address: singleLineTextSchema.min(1, 'field_required').max(200, 'text_too_long'),
});

export const gameSchema = z
  .object({ name: nameSchema, startsAt: epochMsSchema, endsAt: epochMsSchema })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, {
    path: ['endsAt'],
    error: 'game_end_invalid',
  });

export const merchantSchema = z.object({
  name: nameSchema,
  stores: z
    .array(storeSchema)
    .min(1)
    .max(MERCHANT_MAX_STORE_COUNT)
    .refine((stores) => new Set(stores.map(({ id }) => id)).size === stores.length),
  stadiumPartner: z.boolean(),
  games: z.array(gameSchema).max(MERCHANT_MAX_GAME_COUNT),
});

export const saveMerchantSchema = merchantSchema.extend({
  requestId: idSchema,
  merchantId: idSchema,
  expectedRevision: revisionSchema,
});

/** Returns the game during which `merchant` delivers to seats at `now`, or null. */
export function findGameInProgress(merchant, now) {
  if (!merchant.stadiumPartner) return null;
  return merchant.games.find(({ startsAt, endsAt }) => startsAt <= now && now < endsAt) ?? null;
}

/** Returns the first game of `merchant` that starts after `now`, or null. */
export function findNextGame(merchant, now) {
  if (!merchant.stadiumPartner) return null;
  return merchant.games.find(({ startsAt }) => startsAt > now) ?? null;
}
