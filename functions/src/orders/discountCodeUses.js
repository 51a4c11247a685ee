import { readDocument } from '@mapire/domain/documents';
import { HOUR_MS } from '@mapire/domain/time';
import { FieldValue } from 'firebase-admin/firestore';

/** A refusal reveals whether a code exists, so each function that takes one limits the attempts. */
export const DISCOUNT_CODE_RATE_LIMIT = { maxCount: 30, windowMs: HOUR_MS };

function getCodeRefs({ db }, code, userId) {
  return [db.doc(`discountCodes/${code}`), db.doc(`discountCodeUses/${code}_${userId}`)];
}

/** Returns the document of `code`, or null, and the caller's uses. `reader` is a transaction or db. */
export async function readDiscountCode(reader, context, code) {
  const snapshots = await reader.getAll(...getCodeRefs(context, code, context.caller.uid));
  const [discountCode, userUses] = snapshots.map(readDocument);
  return { discountCode, userUseCount: userUses?.useCount ?? 0 };
}

/** Adds `delta` to the total and per-user use counts of the order's code, if it has one. */
export function changeCodeUses(transaction, context, { discountCode, userId }, delta) {
  if (!discountCode) return;
  const [codeRef, userUsesRef] = getCodeRefs(context, discountCode, userId);
  transaction.update(codeRef, { usesCount: FieldValue.increment(delta) });
  transaction.set(userUsesRef, { userId, useCount: FieldValue.increment(delta) }, { merge: true });
}
