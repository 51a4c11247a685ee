// Android's AsyncStorage reads at most 2 MB per value and holds 6 MB in total, which the write
// queue shares. A UTF-16 code unit takes at most 3 bytes, so this stays under 2 MB.
const MAX_CACHE_LENGTH = 600_000;
const MAX_SAVED_LIST_LENGTH = 120;

function truncateLoadedList(query) {
  const loadedItems = query.state.data?.loadedItems ?? [];
  if (loadedItems.length <= MAX_SAVED_LIST_LENGTH) return query;
  const data = { loadedItems: loadedItems.slice(0, MAX_SAVED_LIST_LENGTH), hasNextPage: true };
  return { ...query, state: { ...query.state, data } };
}

function compareByPriority(first, second) {
  const getRank = (query) => (query.meta?.isEssential ? 0 : 1);
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Serialises the queries that fit under the size cap: essential ones first, then the newest. */
export function serializeQueryCache(persistedClient) {
  const candidates = persistedClient.clientState.queries
    .map(truncateLoadedList)
    .sort(compareByPriority);
  const queries = [];
  let totalLength = 0;

  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (totalLength + length <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += length;
    }
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}
