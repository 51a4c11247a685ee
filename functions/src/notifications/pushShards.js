import { randomInt } from 'node:crypto';

// An index that starts with an increasing time takes about 500 writes a second. pushDueAt is
// indexed only after pushShard, which multiplies that limit by the number of shards.
export const PUSH_SHARDS = Array.from({ length: 10 }, (_, index) => index);

export function pickPushShard() {
  return randomInt(PUSH_SHARDS.length);
}
