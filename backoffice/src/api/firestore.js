import { MAX_AGGREGATED_COUNT, readSnapshot } from '@mapire/domain/documents';
import {
  count,
  getAggregateFromServer,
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

export async function fetchAggregates(source, aggregateFields) {
  const limitedSource = query(source, limit(MAX_AGGREGATED_COUNT));
  return (await getAggregateFromServer(limitedSource, aggregateFields)).data();
}

export function defineCount({ queryKey, buildSource }) {
  return { queryKey: [...queryKey, 'count'], buildSource, aggregateFields: { count: count() } };
}

export function buildPageQuery(baseQuery, pageSize, cursor) {
  return query(baseQuery, ...(cursor ? [startAfter(...cursor)] : []), limit(pageSize));
}
