import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@mapire/domain/time';
import { GrpcStatus } from 'firebase-admin/firestore';

const SLOW_REPLY_DELAY_MS = 2 * MINUTE_MS;

/** Resolves to false when the document already exists. */
export async function createIfAbsent(documentRef, data = {}) {
  try {
    await documentRef.create(data);
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

/**
 * A fake provider's record of operations by idempotency key. It lives in Firestore, so it survives
 * a restart and is shared by the emulator, the seed and the tests.
 */
export function createLedger(db, collectionName) {
  const operations = db.collection(collectionName);
  const lostRequests = db.collection(`${collectionName}Lost`);
  const createTimeoutError = (key) => new Error(`${collectionName} timed out for key ${key}`);

  async function getOutcome(idempotencyKey) {
    const operation = (await operations.doc(idempotencyKey).get()).data();
    if (operation?.repliesAt > Date.now()) throw createTimeoutError(idempotencyKey);
    return operation?.outcome ?? null;
  }

  /** Records `outcome` unless the key has one, and replies as `behaviour` (see testNumbers.js). */
  async function recordOperation(request, outcome, behaviour) {
    const { idempotencyKey } = request;
    if (behaviour === 'timeout' && (await createIfAbsent(lostRequests.doc(idempotencyKey)))) {
      throw createTimeoutError(idempotencyKey);
    }
    const isFirstRequest = await createIfAbsent(operations.doc(idempotencyKey), {
      ...request,
      outcome: { ...outcome, reference: String(randomInt(1e9, 1e10)) },
      repliesAt: behaviour === 'slow' ? Date.now() + SLOW_REPLY_DELAY_MS : 0,
    });
    if (behaviour === 'lostReply' && isFirstRequest) throw createTimeoutError(idempotencyKey);
    return getOutcome(idempotencyKey);
  }

  async function listOperations(fieldPath, value) {
    const { docs } = await operations.where(fieldPath, '==', value).get();
    return docs.map((snapshot) => snapshot.data());
  }

  return { getOutcome, recordOperation, listOperations };
}
