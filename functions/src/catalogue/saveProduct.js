import {
  buildSearchTokens,
  CATALOGUE_MEDIA_AREA,
  saveProductSchema,
} from '@mapire/domain/catalogue';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { writeAuditRecord } from '../core/auditLog.js';
import { listReplacedUrls, removeReplacedMedia } from '../core/removeReplacedMedia.js';
import { requireRevision } from '../core/requireRevision.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { requireOwnMediaUrl } from '../providers/requireOwnMediaUrl.js';

function requireEligibleMerchant(merchant, { merchantId, stadiumEligible }) {
  if (!merchant) {
    throw new RefusalError('merchant_not_found', `merchantId ${merchantId} was not found`);
  }
  if (stadiumEligible && !merchant.stadiumPartner) {
    throw new RefusalError(
      'stadium_partner_required',
      `stadiumEligible is true but merchant ${merchantId} is not a stadium partner`,
    );
  }
}

/** A photo that the product already has can be another admin's upload. */
function requireOwnNewPhotos(context, savedProduct, { images, thumbnails }) {
  const savedUrls = savedProduct ? [...savedProduct.images, ...savedProduct.thumbnails] : [];
  for (const url of [...images, ...thumbnails]) {
    if (!savedUrls.includes(url)) requireOwnMediaUrl(context, url, CATALOGUE_MEDIA_AREA);
  }
}

async function writeProduct(transaction, context) {
  const { db, now } = context;
  const { requestId, productId, expectedRevision, stockDelta, ...fields } = context.input;
  const productRef = db.doc(`products/${productId}`);
  const snapshots = await transaction.getAll(productRef, db.doc(`merchants/${fields.merchantId}`));
  const [savedProduct, merchant] = snapshots.map(readDocument);

  requireRevision(savedProduct, expectedRevision);
  requireEligibleMerchant(merchant, fields);
  requireOwnNewPhotos(context, savedProduct, fields);

  const stock = Math.max(0, (savedProduct?.stock ?? 0) + stockDelta);
  transaction.set(productRef, {
    ...fields,
    stock,
    revision: expectedRevision + 1,
    searchTokens: buildSearchTokens(fields),
    createdAt: new Date(savedProduct?.createdAt ?? now),
  });
  writeAuditRecord(transaction, context, productRef.path, {
    name: fields.name,
    priceUsdCents: fields.priceUsdCents,
    discountPct: fields.discountPct,
    active: fields.active,
    stockDelta,
  });
  // Past orders show a product's thumbnail, so only a removed photo's full image is unused.
  return { stock, replacedUrls: listReplacedUrls(savedProduct?.images ?? [], fields.images) };
}

/**
 * Creates or updates a product. Stock changes by `stockDelta`, so units that were sold while the
 * form was open stay sold. Only this function raises `revision`, so a sale causes no conflict.
 */
export const saveProduct = {
  access: 'catalogue_admin',
  schema: saveProductSchema,
  async handler(context) {
    const { stock, replacedUrls } = await runIdempotentTransaction(context, (transaction) =>
      writeProduct(transaction, context),
    );
    await removeReplacedMedia(context, CATALOGUE_MEDIA_AREA, replacedUrls);
    return { stock };
  },
};
