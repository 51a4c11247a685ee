function convertTimestamps(value) {
  if (value === null || typeof value !== 'object') return value;
  if (typeof value.toMillis === 'function') return value.toMillis();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  return Object.fromEntries(
    Object.entries(value).map(([key, fieldValue]) => [key, convertTimestamps(fieldValue)]),
  );
}

/**
 * Converts a client or Admin SDK document snapshot into plain JSON with its `id` and with
 * timestamps in epoch milliseconds. Returns null when the document does not exist.
 */
export function readDocument(snapshot) {
  const data = snapshot.data({ serverTimestamps: 'estimate' });
  return data ? { ...convertTimestamps(data), id: snapshot.id } : null;
}

export function readDocuments(querySnapshot) {
  return querySnapshot.docs.map(readDocument);
}

/** Reads either kind of snapshot. */
export function readSnapshot(snapshot) {
  return 'docs' in snapshot ? readDocuments(snapshot) : readDocument(snapshot);
}
