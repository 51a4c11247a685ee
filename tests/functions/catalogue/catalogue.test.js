import { randomUUID } from 'node:crypto';
import { COVERAGE_PATH } from '@mapire/domain/catalogue';
import { HOUR_MS } from '@mapire/domain/time';
import {
  DISCOUNT_CODE_FIELDS,
  MERCHANT_FIELDS,
  PRODUCT_FIELDS,
  seedDiscountCode,
  seedMerchant,
  seedProduct,
} from '../../support/catalogue.js';
import { setUpServer } from '../../support/server.js';
import { createStaff } from '../../support/users.js';

const DEFAULT_INPUTS = {
  saveProduct: {
    ...PRODUCT_FIELDS,
    productId: 'flashlight',
    merchantId: 'merchant',
    expectedRevision: 0,
    stockDelta: 0,
  },
  saveMerchant: { ...MERCHANT_FIELDS, merchantId: 'merchant' },
  saveDiscountCode: { ...DISCOUNT_CODE_FIELDS, isNew: true },
  saveCoverage: { parishIds: ['VE-M_sucre_petare'] },
};

const server = setUpServer();

let catalogueAdmin;
beforeEach(async () => {
  catalogueAdmin = await createStaff(server, 'catalogue_admin');
  await seedMerchant(server, { id: 'merchant' });
});

function callFunction(name, overrides, caller = catalogueAdmin) {
  return server.call(name, caller, {
    ...DEFAULT_INPUTS[name],
    requestId: randomUUID(),
    ...overrides,
  });
}

describe.each(Object.keys(DEFAULT_INPUTS))('%s', (name) => {
  test('refuses staff without the catalogue role', async () => {
    const contentAdmin = await createStaff(server, 'content_admin');
    await expect(callFunction(name, {}, contentAdmin)).toBeRefusedWith('role_required');
  });

  test('leaves an audit record', async () => {
    await callFunction(name);
    expect(await server.listDocuments('auditLog')).toMatchObject([
      { action: name, actorId: catalogueAdmin.uid },
    ]);
  });
});

describe('creating a product', () => {
  test.each([
    ['merchant_not_found', { merchantId: 'unknown' }],
    ['stadium_partner_required', { stadiumEligible: true }],
    ['media_url_invalid', { images: ['https://example.test/photo.jpg'] }],
    ['invalid_input', { priceUsdCents: -1 }],
    ['invalid_input', { priceUsdCents: 10.5 }],
    ['invalid_input', { priceUsdCents: '1000' }],
    ['invalid_input', { stockDelta: 1e12 }],
    ['invalid_input', { productId: 'a/b' }],
  ])('is refused with %s for %j', async (expectedReason, overrides) => {
    await expect(callFunction('saveProduct', overrides)).toBeRefusedWith(expectedReason);
    expect(await server.listDocuments('products')).toEqual([]);
  });
});

describe('editing a product that had a stock of 10 and then sold 3', () => {
  const images = ['https://example.test/uploaded-by-another-admin.jpg'];
  const editProduct = (overrides) =>
    callFunction('saveProduct', { expectedRevision: 1, ...overrides });
  const getProduct = () => server.getDocument('products/flashlight');

  beforeEach(() =>
    seedProduct(server, { id: 'flashlight', merchantId: 'merchant', stock: 7, images }),
  );

  test.each([
    [0, 7],
    [5, 12],
    [-10, 0],
  ])('with a stockDelta of %i leaves %i units', async (stockDelta, expectedStock) => {
    await editProduct({ stockDelta });
    expect(await getProduct()).toMatchObject({ stock: expectedStock });
  });

  test('applies a repeated request once', async () => {
    const input = { requestId: 'request', stockDelta: 5 };
    await editProduct(input);
    await editProduct(input);
    expect(await getProduct()).toMatchObject({ stock: 12 });
  });

  test('refuses a form that was opened before another edit', async () => {
    await editProduct({ priceUsdCents: 1200 });
    await expect(editProduct({ stockDelta: 5 })).toBeRefusedWith('product_revision_conflict');
  });

  test('replaces the search tokens of the old name', async () => {
    await editProduct({ name: 'Lámpara' });
    const { searchTokens } = await getProduct();
    expect(searchTokens).toHaveProperty('lampara');
    expect(searchTokens).not.toHaveProperty('linterna');
  });

  test('keeps a photo that another admin uploaded', async () => {
    await editProduct({ images });
    expect(await getProduct()).toMatchObject({ images, revision: 2 });
  });
});

describe('saving a merchant', () => {
  function buildGame(name, startOffsetHours) {
    const startsAt = Date.now() + startOffsetHours * HOUR_MS;
    return { name, startsAt, endsAt: startsAt + 3 * HOUR_MS };
  }

  test('keeps the games that have not ended, earliest first', async () => {
    const games = [buildGame('Mañana', 24), buildGame('Ayer', -24), buildGame('Ahora', -1)];
    await callFunction('saveMerchant', { stadiumPartner: true, games });
    expect((await server.getDocument('merchants/merchant')).games).toEqual([games[2], games[0]]);
  });

  test('refuses to end a stadium partnership while a product is delivered to seats', async () => {
    await seedProduct(server, { merchantId: 'merchant', stadiumEligible: true });
    await expect(callFunction('saveMerchant')).toBeRefusedWith('stadium_products_remain');
  });

  test.each([
    ['no store', []],
    ['two stores with one ID', [...MERCHANT_FIELDS.stores, ...MERCHANT_FIELDS.stores]],
  ])('refuses %s', async (_caseName, stores) => {
    await expect(callFunction('saveMerchant', { stores })).toBeRefusedWith('invalid_input');
  });
});

describe('saving a discount code that has been used 4 times', () => {
  beforeEach(() => seedDiscountCode(server, { usesCount: 4 }));

  test('keeps its use count', async () => {
    await callFunction('saveDiscountCode', { isNew: false, pctOff: 20, usesCount: 0 });
    expect(await server.getDocument('discountCodes/AHORRA10')).toMatchObject({
      pctOff: 20,
      usesCount: 4,
    });
  });

  test('refuses a new code with the same text in lower case', async () => {
    await expect(callFunction('saveDiscountCode', { code: 'ahorra10' })).toBeRefusedWith(
      'discount_code_taken',
    );
  });
});

describe('saving the coverage list', () => {
  test('stores a repeated parish once', async () => {
    await callFunction('saveCoverage', { parishIds: ['VE-M_sucre_petare', 'VE-M_sucre_petare'] });
    expect((await server.getDocument(COVERAGE_PATH)).parishIds).toEqual(['VE-M_sucre_petare']);
  });

  test('refuses a parish outside Caracas', async () => {
    const parishIds = ['VE-M_plaza_guarenas'];
    await expect(callFunction('saveCoverage', { parishIds })).toBeRefusedWith('invalid_input');
  });
});
