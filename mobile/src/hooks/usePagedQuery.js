import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { buildPageQuery, fetchSource } from '../api/firestore';
import { useDependencies } from '../context/DependenciesContext';
import { useLiveQuery } from './useLiveQuery';

const DEFAULT_PAGE_SIZE = 20;

/** Returns the cached items of every paged query whose key starts with `queryKey`. */
export function listCachedItems(queryClient, queryKey) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => data?.pages?.flat() ?? data ?? []);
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
  const [mountedAt] = useState(Date.now);
  const getLastOfFullPage = (page) => (page?.length >= pageSize ? page.at(-1) : undefined);

  // Later pages have no listener. Those of an earlier visit serve offline, until the server answers.
  const discardSavedLaterPages = () =>
    queryClient.setQueriesData(
      {
        queryKey: [...queryKey, 'after'],
        predicate: ({ state }) => state.data !== undefined && state.dataUpdatedAt < mountedAt,
      },
      { pages: [], pageParams: [] },
    );

  const firstPage = useLiveQuery(
    { ...definition, buildSource: (db) => buildPageQuery(buildSource(db), pageSize) },
    { ...options, onServerData: discardSavedLaterPages },
  );
  const boundaryItem = getLastOfFullPage(firstPage.data);

  // A new item pushes another off the first page. Keying on the boundary restarts the later pages,
  // so that no item falls between them.
  const laterPages = useInfiniteQuery({
    queryKey: [...queryKey, 'after', boundaryItem?.id],
    queryFn: ({ pageParam }) =>
      fetchSource(buildPageQuery(buildSource(backend.db), pageSize, getCursor(pageParam))),
    initialPageParam: boundaryItem,
    getNextPageParam: getLastOfFullPage,
    enabled: false,
    meta: { isPersisted },
  });

  const data = useMemo(() => {
    if (!firstPage.data || !laterPages.data) return firstPage.data;
    const firstPageIds = new Set(firstPage.data.map(({ id }) => id));
    return [
      ...firstPage.data,
      ...laterPages.data.pages.flat().filter(({ id }) => !firstPageIds.has(id)),
    ];
  }, [firstPage.data, laterPages.data]);

  const hasNextPage =
    laterPages.data?.pages.length > 0 ? laterPages.hasNextPage : Boolean(boundaryItem);

  return {
    data,
    error: firstPage.error,
    hasNextPage,
    isFetchingNextPage: laterPages.isFetching,
    nextPageError: laterPages.error,
    fetchNextPage() {
      if (hasNextPage && !laterPages.isFetching) laterPages.fetchNextPage();
    },
    refetch: firstPage.refetch,
  };
}
