import { z } from 'zod';
import { centsSchema } from '../money/index.js';
import { idSchema } from '../schemas/index.js';
import { cardSchema } from './cards.js';

/** How the user chose to pay, with the amount that they confirmed in that method's currency. */
export const paymentChoiceSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('wallet'), amountUsdCents: centsSchema }),
  z.object({
    method: z.literal('card'),
    amountVesCents: centsSchema,
    card: cardSchema,
    shouldSaveCard: z.boolean(),
  }),
]);

/** The fields that the input of every paying function shares. */
export const paymentRequestSchema = z.object({
  requestId: idSchema,
  paymentChoice: paymentChoiceSchema,
});
