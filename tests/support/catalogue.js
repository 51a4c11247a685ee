import { randomUUID } from 'node:crypto';
import { buildSearchTokens } from '@mapire/domain/catalogue';
import { buildSortName } from '@mapire/domain/text';
import { HOUR_MS } from '@mapire/domain/time';

export const MERCHANT_FIELDS = {
  name: 'Electro Ávila',
  stores: [{ id: 'chacao', name: 'Tienda Chacao', address: 'Av. Francisco de Miranda, local 4' }],
  stadiumPartner: false,
  games: [],
};

export const PRODUCT_FIELDS = {
  category: 'technology',
  name: 'Linterna recargable',
  description: 'Luz LED con batería para ocho horas.',
  keywords: null,
  priceUsdCents: 1000,
  discountPct: 0,
  cashbackPct: 0,
  pointsEarned: 0,
  financingEligible: false,
  stadiumEligible: false,
  images: [],
  thumbnails: [],
  active: true,
};

export const DISCOUNT_CODE_FIELDS = {
  code: 'AHORRA10',
  pctOff: 10,
  amountOffUsdCents: null,
  minTotalUsdCents: 0,
  validFrom: '2020-01-01',
  validTo: '2099-12-31',
  maxUses: 100,
  perUserLimit: 1,
  active: true,
};

async function seedDocument(server, documentPath, data) {
  await server.db.doc(documentPath).set(data);
  return server.getDocument(documentPath);
}

export function seedMerchant(server, { id = randomUUID(), ...overrides } = {}) {
  const merchant = { ...MERCHANT_FIELDS, revision: 1, ...overrides };
  return seedDocument(server, `merchants/${id}`, {
    ...merchant,
    sortName: buildSortName(merchant.name),
  });
}

/** Seeds a stadium partner whose game started an hour ago and ends in three hours. */
export function seedStadiumMerchant(server, overrides) {
  const game = {
    name: 'Guacamayas vs. Caimanes',
    startsAt: new Date(Date.now() - HOUR_MS),
    endsAt: new Date(Date.now() + 3 * HOUR_MS),
  };
  return seedMerchant(server, {
    name: 'La Tribuna',
    stadiumPartner: true,
    games: [game],
    ...overrides,
  });
}

/** Seeds a product with a stock of 10, and a merchant for it unless `merchantId` is given. */
export async function seedProduct(server, { id = randomUUID(), ...overrides } = {}) {
  const product = {
    ...PRODUCT_FIELDS,
    stock: 10,
    revision: 1,
    createdAt: new Date(),
    ...overrides,
  };
  return seedDocument(server, `products/${id}`, {
    ...product,
    merchantId: product.merchantId ?? (await seedMerchant(server)).id,
    searchTokens: buildSearchTokens(product),
  });
}

export function seedDiscountCode(server, overrides) {
  const code = {
    ...DISCOUNT_CODE_FIELDS,
    usesCount: 0,
    revision: 1,
    createdAt: new Date(),
    ...overrides,
  };
  return seedDocument(server, `discountCodes/${code.code}`, code);
}
