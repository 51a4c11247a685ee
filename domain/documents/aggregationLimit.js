/** A page or a callable aggregates at most this many documents, which Firestore bills as one read. */
export const MAX_AGGREGATED_COUNT = 1000;
