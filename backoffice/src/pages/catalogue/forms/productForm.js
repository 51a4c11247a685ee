import { productSchema, stockSchema } from '@mapire/domain/catalogue';
import { formatAmount, typedAmountSchema } from '@mapire/domain/money';
import { typedIntegerSchema } from '@mapire/domain/schemas';
import { z } from 'zod';
import { defaultToZero, parseFieldsFromText, typedPercentageSchema } from './typedFieldSchemas.js';

const BLANK_VALUES = {
  name: '',
  merchantId: null,
  category: null,
  description: '',
  keywords: '',
  images: [],
  thumbnails: [],
  priceUsdCents: '',
  discountPct: '0',
  cashbackPct: '0',
  pointsEarned: '0',
  stock: '',
  financingEligible: false,
  stadiumEligible: false,
  active: true,
};

export const productFormSchema = parseFieldsFromText(
  productSchema.safeExtend({ stock: stockSchema }),
  {
    priceUsdCents: typedAmountSchema,
    discountPct: defaultToZero(typedPercentageSchema),
    cashbackPct: defaultToZero(typedPercentageSchema),
    pointsEarned: defaultToZero(typedIntegerSchema),
    stock: typedIntegerSchema,
  },
);

/** Parses the price while other fields are still incomplete. */
export const productPricingSchema = z.object({
  priceUsdCents: productFormSchema.shape.priceUsdCents,
  discountPct: productFormSchema.shape.discountPct,
});

/** `product` is null for a new one. */
export function buildProductFormValues(product) {
  if (!product) return BLANK_VALUES;
  const { searchTokens, ...fields } = product;
  return {
    ...fields,
    keywords: product.keywords ?? '',
    priceUsdCents: formatAmount(product.priceUsdCents),
    discountPct: String(product.discountPct),
    cashbackPct: String(product.cashbackPct),
    pointsEarned: String(product.pointsEarned),
    stock: String(product.stock),
  };
}
