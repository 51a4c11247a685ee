import { randomUUID } from 'node:crypto';
import { CATALOGUE_MEDIA_AREA, COVERAGE_PATH } from '@mapire/domain/catalogue';
import { HOUR_MS } from '@mapire/domain/time';
import {
  DISCOUNT_CODE_FIELDS,
  MERCHANT_FIELDS,
  PRODUCT_FIELDS,
  seedDiscountCode,
  seedMerchant,
  seedProduct,
} from '../../support/catalogue.js';
import { isMediaFileStored, uploadMediaFile } from '../../support/mediaFiles.js';
import { setUpServer } from '../../support/server.js';
import { createStaff } from '../../support/users.js';

const PETARE_ID = 'VE-M_sucre_petare';
const CHACAO_ID = 'VE-M_chacao_chacao';
const FOREIGN_URLS = ['https://example.test/photo.jpg'];

const DEFAULT_INPUTS = {
  saveProduct: {
    ...PRODUCT_FIELDS,
    productId: 'flashlight',
    merchantId: 'merchant',
    expectedRevision: 0,
    stockDelta: 0,
  },
  saveMerchant: { ...MERCHANT_FIELDS, merchantId: 'merchant', expectedRevision: 1 },
  saveDiscountCode: { ...DISCOUNT_CODE_FIELDS, expectedRevision: 0 },
  saveCoverage: { addedParishIds: [], removedParishIds: [] },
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

const editProduct = (overrides) =>
  callFunction('saveProduct', { expectedRevision: 1, ...overrides });
const getProduct = () => server.getDocument('products/flashlight');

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
    ['media_url_invalid', { images: FOREIGN_URLS, thumbnails: FOREIGN_URLS }],
    ['invalid_input', { images: FOREIGN_URLS, thumbnails: [] }],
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
  beforeEach(() => seedProduct(server, { id: 'flashlight', merchantId: 'merchant', stock: 7 }));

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
    await expect(editProduct({ stockDelta: 5 })).toBeRefusedWith('revision_conflict');
  });

  test('replaces the search tokens of the old name', async () => {
    await editProduct({ name: 'Lámpara' });
    const { searchTokens } = await getProduct();
    expect(searchTokens).toHaveProperty('lampara');
    expect(searchTokens).not.toHaveProperty('linterna');
  });
});

describe('editing a product whose photo another admin uploaded', () => {
  let imageUrl;
  let thumbnailUrl;
  beforeEach(async () => {
    const otherAdmin = { uid: 'otherAdmin' };
    imageUrl = await uploadMediaFile(server, otherAdmin, CATALOGUE_MEDIA_AREA);
    thumbnailUrl = await uploadMediaFile(server, otherAdmin, CATALOGUE_MEDIA_AREA);
    await seedProduct(server, { id: 'flashlight', images: [imageUrl], thumbnails: [thumbnailUrl] });
  });

  test('keeps the file of a photo that stays', async () => {
    await editProduct({ images: [imageUrl], thumbnails: [thumbnailUrl] });
    expect(await isMediaFileStored(imageUrl)).toBe(true);
  });

  test('deletes the file of a removed photo', async () => {
    await editProduct({ images: [], thumbnails: [] });
    expect(await isMediaFileStored(imageUrl)).toBe(false);
  });

  test('keeps the thumbnail of a removed photo for past orders', async () => {
    await editProduct({ images: [], thumbnails: [] });
    expect(await isMediaFileStored(thumbnailUrl)).toBe(true);
  });

  test('refuses a thumbnail outside the MediaStore', async () => {
    const photoUrls = { images: [imageUrl], thumbnails: FOREIGN_URLS };
    await expect(editProduct(photoUrls)).toBeRefusedWith('media_url_invalid');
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

  test('stores a sortName without accents or case', async () => {
    await callFunction('saveMerchant', { name: 'Ávila Móvil' });
    expect((await server.getDocument('merchants/merchant')).sortName).toBe('avila movil');
  });

  test('refuses a form that was opened before another edit', async () => {
    await callFunction('saveMerchant', { name: 'Electro Caracas' });
    await expect(callFunction('saveMerchant')).toBeRefusedWith('revision_conflict');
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
    await callFunction('saveDiscountCode', { expectedRevision: 1, pctOff: 20, usesCount: 0 });
    expect(await server.getDocument('discountCodes/AHORRA10')).toMatchObject({
      pctOff: 20,
      usesCount: 4,
    });
  });

  test('refuses a form that was opened before another edit', async () => {
    const editCode = () => callFunction('saveDiscountCode', { expectedRevision: 1 });
    await editCode();
    await expect(editCode()).toBeRefusedWith('revision_conflict');
  });

  test('refuses a new code with the same text in lower case', async () => {
    await expect(callFunction('saveDiscountCode', { code: 'ahorra10' })).toBeRefusedWith(
      'discount_code_taken',
    );
  });
});

describe('saving the coverage list', () => {
  const getParishIds = async () => (await server.getDocument(COVERAGE_PATH)).parishIds;

  beforeEach(() => server.db.doc(COVERAGE_PATH).set({ parishIds: [PETARE_ID] }));

  test('keeps the changes of two people who opened the same list', async () => {
    await callFunction('saveCoverage', { addedParishIds: [CHACAO_ID] });
    await callFunction('saveCoverage', { removedParishIds: [PETARE_ID] });
    expect(await getParishIds()).toEqual([CHACAO_ID]);
  });

  test('stores a parish that is added again once', async () => {
    await callFunction('saveCoverage', { addedParishIds: [PETARE_ID] });
    expect(await getParishIds()).toEqual([PETARE_ID]);
  });

  test('refuses a parish outside Caracas', async () => {
    const addedParishIds = ['VE-M_plaza_guarenas'];
    await expect(callFunction('saveCoverage', { addedParishIds })).toBeRefusedWith('invalid_input');
  });
});
