import { getRefusal } from '@mapire/domain/errors';
import { useQueryClient } from '@tanstack/react-query';
import { useLiveQuery } from './useLiveQuery';
import { listCachedItems } from './usePagedQuery';

/**
 * Like `useLiveQuery`, for the document `documentId`. Offline, a cached list under `listsQueryKey`
 * can hold the only copy, or one with a later `updatedAt`; `data` is then that copy. `data` is null
 * when the document is missing or the security rules hide it.
 */
export function useListedDocument(definition, listsQueryKey, documentId, options) {
  const queryClient = useQueryClient();
  const query = useLiveQuery(definition, options);
  if (query.data === null || getRefusal(query.error)) return { ...query, data: null };

  const [newestCopy] = [query.data, ...listCachedItems(queryClient, listsQueryKey)]
    .filter((copy) => copy?.id === documentId)
    .sort((first, second) => (second.updatedAt ?? 0) - (first.updatedAt ?? 0));
  return { ...query, data: newestCopy };
}
