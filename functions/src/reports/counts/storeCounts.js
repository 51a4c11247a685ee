/**
 * Replaces the document `ref` with `counts`, which were read at the Timestamp `countedAt`. Returns
 * false, and writes nothing, when an overlapping recount has stored newer ones.
 */
export async function storeCounts(transaction, ref, counts, countedAt) {
  const hasNewerCounts = (await transaction.get(ref)).get('countedAt') > countedAt;
  if (hasNewerCounts) return false;

  transaction.set(ref, { ...counts, countedAt });
  return true;
}
