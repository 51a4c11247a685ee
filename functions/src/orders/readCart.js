import { requireApplicableDiscountCode, COVERAGE_PATH } from '@mapire/domain/catalogue';
import { readDocument, readDocuments } from '@mapire/domain/documents';
import { calculateCartAmounts, UNPAID_INSTALMENT_STATUSES } from '@mapire/domain/orders';
import { consumeRateLimit } from '../core/rateLimit.js';
import { requireCurrentRate } from '../rates/currentRate.js';
import { DISCOUNT_CODE_RATE_LIMIT, readDiscountCode } from './discountCodeUses.js';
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

async function readRequestedCode(transaction, context) {
  const { caller, input } = context;
  if (!input.discountCode) return { discountCode: null };
  const [requestedCode] = await Promise.all([
    readDiscountCode(transaction, context, input.discountCode),
    consumeRateLimit(context, `orderDiscountCode_${caller.uid}`, DISCOUNT_CODE_RATE_LIMIT),
  ]);
  return requestedCode;
}

/**
 * Reads the documents that decide the order of `context.input`. Only those that the order changes
 * are read in `transaction`, and all at once, so that it never waits for one lock while it holds
 * another from an earlier round trip.
 */
export async function readCart(transaction, context) {
  const { db, input, now } = context;
  const [products, requestedCode, usdToVes, coverage, nextInstalment] = await Promise.all([
    getAvailableProducts(transaction, context, input.items),
    readRequestedCode(transaction, context),
    requireCurrentRate(context),
    input.fulfilment === 'delivery' ? db.doc(COVERAGE_PATH).get().then(readDocument) : null,
    input.financing && findNextInstalment(context),
  ]);

  const { discountCode, userUseCount } = requestedCode;
  if (input.discountCode) {
    const { subtotalUsdCents } = calculateCartAmounts({ items: products });
    requireApplicableDiscountCode(discountCode, { subtotalUsdCents, userUseCount, now });
  }
  const merchants = await getMerchants(context, products);
  return { products, merchants, discountCode, usdToVes, coverage, nextInstalment };
}
