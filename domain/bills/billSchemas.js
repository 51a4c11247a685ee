import { z } from 'zod';
import { centsSchema } from '../money/index.js';
import { paymentRequestSchema } from '../payments/index.js';
import {
  createParsedTextSchema,
  idSchema,
  makeOptional,
  revisionSchema,
  singleLineTextSchema,
} from '../schemas/index.js';
import { sanitizeText } from '../text/index.js';
import { BILLER_CATEGORIES } from './billerCategories.js';

function removeSeparators(text) {
  return sanitizeText(text).replace(/[\s().,/#\u2010-\u2015-]/g, '');
}

// Each biller has its own format and changes it, so the provider decides whether a number exists.
function getContractErrorReason(text) {
  const number = removeSeparators(text);
  if (number === '') return 'contract_required';
  if (/[^A-Z\d]/i.test(number)) return 'contract_characters_invalid';
  return number.length < 4 || number.length > 30 ? 'contract_length_invalid' : null;
}

function parseContractNumber(text) {
  return getContractErrorReason(text) ? null : removeSeparators(text).toUpperCase();
}

export const contractFormSchema = z.object({
  contractNumber: createParsedTextSchema(parseContractNumber, getContractErrorReason),
});

export const getBillSchema = contractFormSchema.extend({ billerId: idSchema });

/** `amountVesCents` is the amount due that the user saw. */
export const payBillSchema = paymentRequestSchema.extend({
  ...getBillSchema.shape,
  amountVesCents: centsSchema,
});

const shortTextSchema = singleLineTextSchema.min(1, 'field_required').max(40, 'text_too_long');

/** `billerId` is the code by which the BillProvider knows the biller. */
export const billerFormSchema = z.object({
  billerId: shortTextSchema.regex(/^[A-Za-z0-9][\w-]*$/, 'biller_code_invalid'),
  name: shortTextSchema,
  category: z.enum(Object.keys(BILLER_CATEGORIES), 'field_required'),
  contractLabel: shortTextSchema,
  contractHint: makeOptional(singleLineTextSchema.max(120, 'text_too_long')),
  isContractNumeric: z.boolean(),
  active: z.boolean(),
});

export const saveBillerSchema = billerFormSchema.extend({
  requestId: idSchema,
  expectedRevision: revisionSchema,
});
