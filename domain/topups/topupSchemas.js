import { z } from 'zod';
import { CONTACT_SCHEMAS_BY_KIND } from '../accounts/index.js';
import { centsSchema, typedAmountSchema } from '../money/index.js';
import { paymentRequestSchema } from '../payments/index.js';
import { idSchema, revisionSchema } from '../schemas/index.js';
import { OPERATOR_NAMES } from './operators.js';

export const MAX_TOPUP_AMOUNT_COUNT = 12;

const operatorIdSchema = z.enum(Object.keys(OPERATOR_NAMES), 'operator_required');
const topupAmountSchema = centsSchema.min(1, 'topup_amount_zero');

export const topupFormSchema = z.object({
  phoneNumber: CONTACT_SCHEMAS_BY_KIND.phone,
  operatorId: operatorIdSchema,
  amountVesCents: z.number('topup_amount_required').pipe(topupAmountSchema),
});

export const sendTopupSchema = paymentRequestSchema.extend(topupFormSchema.shape);

/** The staff form: one typed amount per row. */
export const topupAmountsFormSchema = z.object({
  rows: z.array(z.object({ amountVesCents: typedAmountSchema.pipe(topupAmountSchema) })),
});

export const saveTopupAmountsSchema = z.object({
  requestId: idSchema,
  expectedRevision: revisionSchema,
  operatorId: operatorIdSchema,
  amountsVesCents: z
    .array(topupAmountSchema)
    .max(MAX_TOPUP_AMOUNT_COUNT)
    .transform((amounts) => [...new Set(amounts)].sort((first, second) => first - second)),
});
