import { readSnapshot } from '@mapire/domain/documents';
import { rejectAfterTimeout } from '@mapire/domain/time';
import {
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  query,
  runTransaction,
  startAfter,
} from 'firebase/firestore';
import { REQUEST_TIMEOUT_MS } from './backend';

// A source is a document reference or a query. Its data is a document (or null) or an array.

export async function fetchSource(source) {
  const request = source.type === 'document' ? getDocFromServer(source) : getDocsFromServer(source);
  return readSnapshot(await rejectAfterTimeout(request, REQUEST_TIMEOUT_MS));
}

/** Calls `onData` with server data only: offline, the SDK emits an empty `fromCache` snapshot. */
export function subscribeToSource(source, onData, onError) {
  const handleSnapshot = (snapshot) => {
    if (!snapshot.metadata.fromCache) onData(readSnapshot(snapshot));
  };
  return onSnapshot(source, { includeMetadataChanges: true }, handleSnapshot, onError);
}

/**
 * Reads `documentRef` and calls `updateDocument(transaction, snapshot)`. Unlike setDoc, which never
 * settles offline, it fails and leaves the retries to its caller.
 */
export function runDocumentTransaction(documentRef, updateDocument) {
  const readAndUpdate = async (transaction) =>
    updateDocument(transaction, await transaction.get(documentRef));
  return rejectAfterTimeout(
    runTransaction(documentRef.firestore, readAndUpdate, { maxAttempts: 1 }),
    REQUEST_TIMEOUT_MS,
  );
}

/** `cursor` holds one value per `orderBy` clause of `baseQuery`. */
export function buildPageQuery(baseQuery, pageSize, cursor) {
  return cursor
    ? query(baseQuery, startAfter(...cursor), limit(pageSize))
    : query(baseQuery, limit(pageSize));
}
