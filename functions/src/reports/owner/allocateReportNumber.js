import { randomInt } from 'node:crypto';
import { formatReportNumber } from '@mapire/domain/reports';

// Shard k issues the serials k + 1, k + 1 + SHARD_COUNT, and so on. Changing SHARD_COUNT after
// the first report would repeat numbers.
const SHARD_COUNT = 200;

/** Returns an unused report number. It writes, so call it after the transaction's other reads. */
export async function allocateReportNumber(transaction, { db }) {
  const shardIndex = randomInt(SHARD_COUNT);
  const shardRef = db.doc(`reportNumberShards/${shardIndex}`);
  const issuedCount = (await transaction.get(shardRef)).get('issuedCount') ?? 0;
  transaction.set(shardRef, { issuedCount: issuedCount + 1 });
  return formatReportNumber(issuedCount * SHARD_COUNT + shardIndex + 1);
}
