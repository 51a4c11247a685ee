import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { buildPageQuery, fetchSource } from '../api/firestore';
import { useDependencies } from '../context/DependenciesContext';
import { replaceFirstPage } from '../offline/replaceFirstPage';
import { useLiveQuery } from './useLiveQuery';

const DEFAULT_PAGE_SIZE = 20;

// A paged query has two cache entries: its first page, and its loaded list once a later page has
// been fetched. A loaded list is `{ loadedItems, hasNextPage }`, and starts with the first page.

/** Returns the cached items of every paged query whose key starts with `queryKey`, with repeats. */
export function listCachedItems(queryClient, queryKey) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => data?.loadedItems ?? data ?? []);
}

/** Replaces each item of `listCachedItems` with `updateItem(item)`. */
export function updateCachedItems(queryClient, queryKey, updateItem) {
  queryClient.setQueriesData({ queryKey }, (data) =>
    data?.loadedItems
      ? { ...data, loadedItems: data.loadedItems.map(updateItem) }
      : data?.map(updateItem),
  );
}

/**
 * Like `useLiveQuery`, for a definition with `getCursor(item)`. The first page is live, and
 * `fetchNextPage` appends the later ones to `data`.
 */
export function usePagedQuery(definition, options) {
  const {
    queryKey,
    buildSource,
    getCursor,
    isPersisted,
    pageSize = DEFAULT_PAGE_SIZE,
  } = definition;
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  const [refreshedAt, setRefreshedAt] = useState(Date.now);
  const loadedListKey = [...queryKey, 'loaded'];
  const paging = { pageSize, getCursor };

  // Later pages have no listener. Those from before `refreshedAt` serve until the server answers.
  function updateLoadedList(serverPage) {
    const { data, dataUpdatedAt } = queryClient.getQueryState(loadedListKey);
    if (!data) return;
    const isStale = dataUpdatedAt < refreshedAt;
    queryClient.setQueryData(
      loadedListKey,
      isStale ? null : replaceFirstPage(data, serverPage, paging),
    );
  }

  const firstPage = useLiveQuery(
    { ...definition, buildSource: (db) => buildPageQuery(buildSource(db), pageSize) },
    { ...options, onServerData: updateLoadedList },
  );

  const loadedList = useQuery({
    queryKey: loadedListKey,
    queryFn: fetchExtendedList,
    enabled: false,
    // It would copy each item whose index has changed, and so render its row again.
    structuralSharing: false,
    meta: { isPersisted },
  });

  const currentList = useMemo(
    () => replaceFirstPage(loadedList.data, firstPage.data, paging),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `paging` changes only with the data's key
    [loadedList.data, firstPage.data],
  );
  const items = currentList?.loadedItems ?? firstPage.data;
  const hasNextPage = currentList?.hasNextPage ?? items?.length >= pageSize;

  async function fetchExtendedList() {
    const cursor = getCursor(items.at(-1));
    const page = await fetchSource(buildPageQuery(buildSource(backend.db), pageSize, cursor));
    return { loadedItems: [...items, ...page], hasNextPage: page.length === pageSize };
  }

  return {
    data: items,
    error: firstPage.error,
    hasNextPage,
    isFetchingNextPage: loadedList.isFetching,
    nextPageError: loadedList.error,
    fetchNextPage() {
      if (hasNextPage && !loadedList.isFetching) loadedList.refetch();
    },
    refetch() {
      setRefreshedAt(Date.now());
      return firstPage.refetch();
    },
  };
}
