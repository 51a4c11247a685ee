import { getRefusal } from '@mapire/domain/errors';
import { MINUTE_MS } from '@mapire/domain/time';
import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';

const isDocumentList = (data) => Array.isArray(data) && data.every((item) => item?.id);

// The default pairs the items of two lists by index, so a new first row would re-render every row.
function reuseUnchangedData(previousData, nextData) {
  if (!isDocumentList(previousData) || !isDocumentList(nextData))
    return replaceEqualDeep(previousData, nextData);

  const previousItemsById = new Map(previousData.map((item) => [item.id, item]));
  const items = nextData.map((item) => replaceEqualDeep(previousItemsById.get(item.id), item));
  const isUnchanged =
    items.length === previousData.length &&
    items.every((item, index) => item === previousData[index]);
  return isUnchanged ? previousData : items;
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The phone's online flag is only a hint, so a request is always attempted.
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: MINUTE_MS,
        // Garbage collection would also remove the data from storage.
        gcTime: Infinity,
        structuralSharing: reuseUnchangedData,
        retry: (failureCount, error) => failureCount < 1 && !getRefusal(error),
      },
      // A paused mutation would run later without the user. Deferred writes use the write queue.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
