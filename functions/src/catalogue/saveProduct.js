import { buildSearchTokens, saveProductSchema } from '@mapire/domain/catalogue';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { writeAuditRecord } from '../core/auditLog.js';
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

/**
 * Creates or updates a product. Stock changes by `stockDelta`, so units that were sold while the
 * form was open stay sold. Only this function raises `revision`, so a sale causes no conflict.
 */
export const saveProduct = {
  access: 'catalogue_admin',
  schema: saveProductSchema,
  handler(context) {
    const { db, now } = context;
    const { requestId, productId, expectedRevision, stockDelta, ...fields } = context.input;
    const productRef = db.doc(`products/${productId}`);
    const merchantRef = db.doc(`merchants/${fields.merchantId}`);

    return runIdempotentTransaction(context, async (transaction) => {
      const snapshots = await transaction.getAll(productRef, merchantRef);
      const [product, merchant] = snapshots.map(readDocument);
      requireRevision(product, { expectedRevision, refusalReason: 'product_revision_conflict' });
      requireEligibleMerchant(merchant, fields);
      for (const imageUrl of fields.images) {
        if (!product?.images.includes(imageUrl)) requireOwnMediaUrl(context, imageUrl, 'catalogue');
      }

      const stock = Math.max(0, (product?.stock ?? 0) + stockDelta);
      transaction.set(productRef, {
        ...fields,
        stock,
        revision: expectedRevision + 1,
        searchTokens: buildSearchTokens(fields),
        createdAt: new Date(product?.createdAt ?? now),
      });
      writeAuditRecord(transaction, context, productRef.path, {
        name: fields.name,
        priceUsdCents: fields.priceUsdCents,
        discountPct: fields.discountPct,
        active: fields.active,
        stockDelta,
      });
      return { stock };
    });
  },
};
