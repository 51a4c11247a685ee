import { getRefusal } from '@mapire/domain/errors';
import { useQueryClient } from '@tanstack/react-query';
import { useLiveQuery } from './useLiveQuery';
import { listCachedItems } from './usePagedQuery';

/**
 * Like `useLiveQuery`, for the document `documentId`. Until it has loaded, `data` is its copy in a
 * cached list under `listsQueryKey`. `data` is null when the security rules hide the document.
 */
export function useListedDocument(definition, listsQueryKey, documentId) {
  const queryClient = useQueryClient();
  const query = useLiveQuery(definition);
  if (getRefusal(query.error)) return { ...query, data: null };
  if (query.data !== undefined) return query;
  const listedItems = listCachedItems(queryClient, listsQueryKey);
  return { ...query, data: listedItems.find(({ id }) => id === documentId) };
}
