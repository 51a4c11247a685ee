import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { EMPTY_WALLET } from '@mapire/domain/wallet';
import { FieldValue } from 'firebase-admin/firestore';

// The only writer of `wallets` and `walletTxns`. An entry is `{ id, type, refId, title, subtitle,
// deepLink }` with the signed amounts `amountUsdCents`, `pointsDelta` and `cardVesCents`, and for
// display `equivalentVesCents`. `id` is derived from the event, so a second entry for the same
// event fails its whole transaction.

function createEntry(transaction, { db, now }, userId, { id, ...fields }) {
  transaction.create(db.doc(`walletTxns/${id}`), {
    amountUsdCents: 0,
    pointsDelta: 0,
    cardVesCents: 0,
    ...fields,
    userId,
    createdAt: now,
  });
}

function normalizeDelta(delta = 0) {
  if (!Number.isSafeInteger(delta)) throw new TypeError(`delta ${delta} is not an integer`);
  // Negating a zero amount gives -0, which Firestore would store as a floating-point number.
  return delta === 0 ? 0 : delta;
}

function addToTotal(total, delta, refusalReason) {
  if (total + delta < 0) {
    throw new RefusalError(refusalReason, `the debit ${-delta} exceeds the available ${total}`);
  }
  return total + delta;
}

/**
 * Reads a wallet in `transaction` and returns `{ balanceUsdCents, points, addEntry }`.
 * `addEntry(entry)` only writes, keeps both totals current, and refuses to make either negative.
 */
export async function openWallet(transaction, context, userId) {
  const walletRef = context.db.doc(`wallets/${userId}`);
  const { balanceUsdCents, points } =
    readDocument(await transaction.get(walletRef)) ?? EMPTY_WALLET;
  const wallet = { balanceUsdCents, points, addEntry };

  function addEntry(entry) {
    const amountUsdCents = normalizeDelta(entry.amountUsdCents);
    const pointsDelta = normalizeDelta(entry.pointsDelta);
    wallet.balanceUsdCents = addToTotal(
      wallet.balanceUsdCents,
      amountUsdCents,
      'wallet_balance_insufficient',
    );
    wallet.points = addToTotal(wallet.points, pointsDelta, 'points_insufficient');

    createEntry(transaction, context, userId, { ...entry, amountUsdCents, pointsDelta });
    transaction.set(
      walletRef,
      {
        userId,
        balanceUsdCents: FieldValue.increment(amountUsdCents),
        points: FieldValue.increment(pointsDelta),
      },
      { merge: true },
    );
  }

  return wallet;
}

/** Lists a card charge or refund among the transactions. It changes no total, so it needs no read. */
export function addCardEntry(transaction, context, userId, entry) {
  createEntry(transaction, context, userId, { ...entry, amountUsdCents: 0, pointsDelta: 0 });
}
