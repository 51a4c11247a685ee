import { z } from 'zod';

export const CARD_BRAND_LABELS = {
  visa: 'Visa',
  mastercard: 'Mastercard',
  maestro: 'Maestro',
  'american-express': 'Amex',
  'diners-club': 'Diners',
  discover: 'Discover',
};

export const CARD_TYPE_LABELS = { debit: 'Débito', credit: 'Crédito' };

export const CARD_ORIGIN_LABELS = { national: 'Nacional', international: 'Internacional' };

/** A tokenised card: all that the server ever learns of it. */
export const cardSchema = z.object({
  token: z.string().min(1).max(500),
  brand: z.enum(Object.keys(CARD_BRAND_LABELS)),
  last4: z.string().regex(/^\d{4}$/),
  type: z.enum(Object.keys(CARD_TYPE_LABELS)),
  origin: z.enum(Object.keys(CARD_ORIGIN_LABELS)),
});

/** "Visa •••• 4242" */
export function formatCardName({ brand, last4 }) {
  return `${CARD_BRAND_LABELS[brand]} •••• ${last4}`;
}

/** "Crédito internacional" */
export function formatCardType({ type, origin }) {
  return `${CARD_TYPE_LABELS[type]} ${CARD_ORIGIN_LABELS[origin].toLowerCase()}`;
}
