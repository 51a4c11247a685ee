import { COVERAGE_PATH } from '@mapire/domain/catalogue';
import { readDocument, readDocuments } from '@mapire/domain/documents';
import { calculateCartAmounts, UNPAID_INSTALMENT_STATUSES } from '@mapire/domain/orders';
import { consumeRateLimit } from '../core/rateLimit.js';
import { requireCurrentRate } from '../rates/currentRate.js';
import { DISCOUNT_CODE_RATE_LIMIT, getApplicableCode } from './discountCodeUses.js';
import { getAvailableProducts } from './stock.js';

async function findNextInstalment({ db, caller }) {
  const query = db
    .collectionGroup('instalments')
    .where('userId', '==', caller.uid)
    .where('status', 'in', UNPAID_INSTALMENT_STATUSES)
    .orderBy('dueDate');
  return readDocuments(await query.limit(1).get())[0] ?? null;
}

async function getMerchants({ db }, products) {
  const merchantIds = [...new Set(products.map(({ merchantId }) => merchantId))];
  const snapshots = await db.getAll(...merchantIds.map((id) => db.doc(`merchants/${id}`)));
  return snapshots.map(readDocument);
}

async function getRequestedCode(transaction, context, products) {
  const { caller, input } = context;
  await consumeRateLimit(context, `orderDiscountCode_${caller.uid}`, DISCOUNT_CODE_RATE_LIMIT);
  const { subtotalUsdCents } = calculateCartAmounts({ items: products });
  return getApplicableCode(transaction, context, { code: input.discountCode, subtotalUsdCents });
}

/**
 * Reads the documents that decide the order of `context.input`. Only those that the order changes
 * are read in `transaction`, so that buyers do not contend on the others.
 */
export async function readCart(transaction, context) {
  const { db, input } = context;
  const [products, usdToVes, coverage, nextInstalment] = await Promise.all([
    getAvailableProducts(transaction, context, input.items),
    requireCurrentRate(context),
    input.fulfilment === 'delivery' ? db.doc(COVERAGE_PATH).get().then(readDocument) : null,
    input.financing && findNextInstalment(context),
  ]);
  const [merchants, discountCode] = await Promise.all([
    getMerchants(context, products),
    input.discountCode && getRequestedCode(transaction, context, products),
  ]);
  return { products, merchants, discountCode, usdToVes, coverage, nextInstalment };
}
