import { saveMerchantSchema } from '@mapire/domain/catalogue';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { buildSortName } from '@mapire/domain/text';
import { writeAuditRecord } from '../core/auditLog.js';
import { requireRevision } from '../core/requireRevision.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';

async function requireNoStadiumProducts(transaction, { db }, merchantId) {
  const stadiumProducts = await transaction.get(
    db
      .collection('products')
      .where('merchantId', '==', merchantId)
      .where('stadiumEligible', '==', true)
      .limit(1),
  );
  if (!stadiumProducts.empty) {
    throw new RefusalError(
      'stadium_products_remain',
      `stadiumPartner is false but merchant ${merchantId} has stadium-eligible products`,
    );
  }
}

/** Returns the games that have not ended, earliest first. */
function buildGameSchedule(games, now) {
  return games
    .filter(({ endsAt }) => endsAt > now.getTime())
    .sort((first, second) => first.startsAt - second.startsAt)
    .map((game) => ({ ...game, startsAt: new Date(game.startsAt), endsAt: new Date(game.endsAt) }));
}

/** Creates or updates a merchant with its stores and games. */
export const saveMerchant = {
  access: 'catalogue_admin',
  schema: saveMerchantSchema,
  handler(context) {
    const { merchantId, expectedRevision, name, stores, stadiumPartner, games } = context.input;
    const merchantRef = context.db.doc(`merchants/${merchantId}`);

    return runIdempotentTransaction(context, async (transaction) => {
      requireRevision(readDocument(await transaction.get(merchantRef)), expectedRevision);
      if (!stadiumPartner) await requireNoStadiumProducts(transaction, context, merchantId);
      transaction.set(merchantRef, {
        name,
        sortName: buildSortName(name),
        stores,
        stadiumPartner,
        games: stadiumPartner ? buildGameSchedule(games, context.now) : [],
        revision: expectedRevision + 1,
      });
      writeAuditRecord(transaction, context, merchantRef.path, { name, stadiumPartner });
    });
  },
};
