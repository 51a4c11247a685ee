import { randomUUID } from 'node:crypto';
import { CATALOGUE_MEDIA_AREA } from '@mapire/domain/catalogue';
import {
  DAY_MS,
  getCaracasDate,
  getCaracasDayStart,
  HOUR_MS,
  MINUTE_MS,
} from '@mapire/domain/time';
import { buildMediaPath } from '@mapire/domain/uploads';
import { DISCOUNT_CODE_DATA, MERCHANT_DATA, PRODUCT_DATA } from './catalogueData.js';
import { renderPicture } from './pictures.js';

const CATALOGUE_AGE_MS = 120 * DAY_MS;
const IMAGE_SIDE_PX = 640;
const THUMBNAIL_SIDE_PX = 400;

const PRODUCT_DEFAULTS = {
  expectedRevision: 0,
  discountPct: 0,
  cashbackPct: 0,
  financingEligible: false,
  stadiumEligible: false,
  active: true,
};

const DISCOUNT_CODE_DEFAULTS = {
  pctOff: null,
  amountOffUsdCents: null,
  minTotalUsdCents: 0,
  active: true,
};

function buildGames(now) {
  const todayStart = getCaracasDayStart(getCaracasDate(now));
  const nextGameStart = todayStart + 2 * DAY_MS + 19 * HOUR_MS;
  return [
    // Saved dev data can be of any age, so this game lasts ten years.
    {
      name: 'Guacamayas vs. Caimanes',
      startsAt: todayStart - DAY_MS,
      endsAt: todayStart + 3650 * DAY_MS,
    },
    {
      name: 'Guacamayas vs. Toninas',
      startsAt: nextGameStart,
      endsAt: nextGameStart + 4 * HOUR_MS,
    },
  ];
}

function seedMerchant(server, staff, { id: merchantId, ...merchant }) {
  return server.call('saveMerchant', staff, {
    stadiumPartner: false,
    ...merchant,
    games: merchant.stadiumPartner ? buildGames(Date.now()) : [],
    merchantId,
    expectedRevision: 0,
    requestId: randomUUID(),
  });
}

async function seedProduct(server, staff, { id: productId, pictures, stock, ...product }, now) {
  const uploadPictures = (sidePx) =>
    Promise.all(
      pictures.map(async ([emojiName, tone], index) =>
        server.providers.mediaStore.upload(
          await renderPicture(emojiName, tone, { width: sidePx, height: sidePx }),
          buildMediaPath(staff.uid, CATALOGUE_MEDIA_AREA, `${productId}-${index}-${sidePx}.jpg`),
        ),
      ),
    );
  const input = {
    ...PRODUCT_DEFAULTS,
    ...product,
    productId,
    images: await uploadPictures(IMAGE_SIDE_PX),
    thumbnails: await uploadPictures(THUMBNAIL_SIDE_PX),
    stockDelta: stock,
  };
  await server.call('saveProduct', staff, { ...input, requestId: randomUUID() }, { now });
}

function seedDiscountCode(server, staff, { validDayOffsets, ...discountCode }) {
  const [validFrom, validTo] = validDayOffsets.map((dayOffset) =>
    getCaracasDate(Date.now() + dayOffset * DAY_MS),
  );
  return server.call('saveDiscountCode', staff, {
    ...DISCOUNT_CODE_DEFAULTS,
    ...discountCode,
    validFrom,
    validTo,
    expectedRevision: 0,
    requestId: randomUUID(),
  });
}

export async function seedCatalogue(server, { catalogueAdmin }) {
  await Promise.all([
    ...MERCHANT_DATA.map((merchant) => seedMerchant(server, catalogueAdmin, merchant)),
    ...DISCOUNT_CODE_DATA.map((code) => seedDiscountCode(server, catalogueAdmin, code)),
  ]);

  // The Market lists the newest product first, which gives it the order of PRODUCT_DATA.
  const newestCreatedAt = Date.now() - CATALOGUE_AGE_MS;
  await Promise.all(
    PRODUCT_DATA.map((product, index) =>
      seedProduct(server, catalogueAdmin, product, newestCreatedAt - index * MINUTE_MS),
    ),
  );
}
