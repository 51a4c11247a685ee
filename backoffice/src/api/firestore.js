import { readSnapshot } from '@mapire/domain/documents';
import {
  getAggregateFromServer,
  getCountFromServer,
  limit,
  onSnapshot,
  query,
  startAfter,
} from 'firebase/firestore';

/** Listens to a document or a query. Cached snapshots can be incomplete, so they are skipped. */
export function subscribeToSource(source, onData, onError) {
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => !snapshot.metadata.fromCache && onData(readSnapshot(snapshot)),
    onError,
  );
}

export async function fetchCount(source) {
  return (await getCountFromServer(source)).data().count;
}

export async function fetchAggregates(source, aggregateFields) {
  return (await getAggregateFromServer(source, aggregateFields)).data();
}

export function buildPageQuery(baseQuery, pageSize, cursor) {
  return query(baseQuery, ...(cursor ? [startAfter(...cursor)] : []), limit(pageSize));
}
