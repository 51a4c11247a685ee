import { z } from 'zod';
import { discountCodeTextSchema } from '../catalogue/discountCodes.js';
import { centsSchema } from '../money/index.js';
import { paymentChoiceSchema, paymentRequestSchema } from '../payments/index.js';
import { idSchema, makeOptional, singleLineTextSchema } from '../schemas/index.js';
import { MAX_INSTALMENT_COUNT } from './financing.js';
import { FULFILMENT_LABELS } from './fulfilment.js';
import { MAX_ITEM_QTY, MAX_ORDER_LINES, mergeOrderLines } from './orderLines.js';
import { ORDER_PROGRESS_STEPS } from './statuses.js';

const instalmentIndexSchema = z.int().min(1).max(MAX_INSTALMENT_COUNT);
// People copy "Fila 4" whole from the ticket, and `formatSeat` adds that word again.
const seatPartSchema = singleLineTextSchema
  .toUpperCase()
  .overwrite((text) => text.replace(/^(SECTOR|FILA|ASIENTO|PUESTO|SILLA)\b[\s:#]*/, ''))
  .min(1, 'seat_part_required')
  .max(24, 'seat_part_too_long');

// An order's wallet share is `walletUsedUsdCents`, so its payment is always by card.
const cardChoiceSchema = paymentChoiceSchema.refine(({ method }) => method === 'card');

export const deliveryAddressSchema = z.object({
  zone: z.string('zone_required').pipe(idSchema),
  neighbourhood: makeOptional(singleLineTextSchema.max(60)),
  address: singleLineTextSchema.min(5, 'delivery_address_required').max(300, 'address_too_long'),
});

export const stadiumSeatSchema = z.object({
  sector: seatPartSchema,
  row: seatPartSchema,
  seat: seatPartSchema,
});

export const placeOrderSchema = z
  .object({
    requestId: idSchema,
    items: z
      .array(z.object({ productId: idSchema, qty: z.int().min(1).max(MAX_ITEM_QTY) }))
      .min(1)
      .max(MAX_ORDER_LINES)
      .transform(mergeOrderLines),
    fulfilment: z.enum(Object.keys(FULFILMENT_LABELS)),
    deliveryAddress: makeOptional(deliveryAddressSchema),
    stadiumSeat: makeOptional(stadiumSeatSchema),
    stores: z.array(z.object({ merchantId: idSchema, storeId: idSchema })).max(MAX_ORDER_LINES),
    discountCode: makeOptional(discountCodeTextSchema),
    pointsRedeemed: centsSchema,
    walletUsedUsdCents: centsSchema,
    financing: makeOptional(
      z.object({ downPaymentUsdCents: centsSchema, instalmentCount: instalmentIndexSchema }),
    ),
    confirmedTotalUsdCents: centsSchema,
    paymentChoice: makeOptional(cardChoiceSchema),
  })
  .refine((input) => input.fulfilment !== 'delivery' || input.deliveryAddress, {
    path: ['deliveryAddress'],
  })
  .refine((input) => input.fulfilment !== 'stadium' || input.stadiumSeat, {
    path: ['stadiumSeat'],
  });

export const validateDiscountCodeSchema = z.object({
  code: discountCodeTextSchema,
  subtotalUsdCents: centsSchema,
});

export const cancelOrderSchema = z.object({ orderId: idSchema });

export const payOrderSchema = paymentRequestSchema.extend({
  orderId: idSchema,
  paymentChoice: cardChoiceSchema,
});

export const payInstalmentSchema = paymentRequestSchema.extend({
  orderId: idSchema,
  instalmentIndex: instalmentIndexSchema,
});

export const updateOrderStatusSchema = z.object({
  requestId: idSchema,
  orderId: idSchema,
  expectedStatus: z.enum(ORDER_PROGRESS_STEPS),
  status: z.enum(ORDER_PROGRESS_STEPS),
});

export const refundNoteSchema = z.object({
  note: singleLineTextSchema.min(1, 'refund_note_required').max(300, 'text_too_long'),
});

export const refundOrderSchema = refundNoteSchema.extend({
  requestId: idSchema,
  orderId: idSchema,
});
