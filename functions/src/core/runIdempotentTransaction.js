import { DAY_MS } from '@mapire/domain/time';

const RECEIPT_LIFETIME_MS = 90 * DAY_MS;

/**
 * Runs `updateDocuments(transaction)` at most once per caller, function and `input.requestId`.
 * A repeated request returns the first result. A refusal aborts the transaction, so it is never
 * stored. The transaction can retry: call providers after it has returned.
 */
export function runIdempotentTransaction(context, updateDocuments) {
  const { db, caller, functionName, input, now } = context;
  const receiptRef = db.doc(`accounts/${caller.uid}/requests/${functionName}_${input.requestId}`);

  return db.runTransaction(async (transaction) => {
    const receipt = await transaction.get(receiptRef);
    if (receipt.exists) return receipt.get('result');

    const result = (await updateDocuments(transaction)) ?? null;
    transaction.create(receiptRef, {
      result,
      expiresAt: new Date(now.getTime() + RECEIPT_LIFETIME_MS),
    });
    return result;
  });
}
