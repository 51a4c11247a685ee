import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { buildPageQuery } from '../api/firestore.js';
import { useCount } from './useCount.js';
import { useLiveQuery } from './useLiveQuery.js';

const DEFAULT_PAGE_SIZE = 20;

/** Listens to one page of a definition with `getCursor(item)`. A new `queryKey` starts at page 1. */
export function usePagedQuery(definition) {
  const { queryKey, buildSource, getCursor, pageSize = DEFAULT_PAGE_SIZE } = definition;
  const queryHash = hashKey(queryKey);
  const [position, setPosition] = useState({});
  const cursors = position.queryHash === queryHash ? position.cursors : [];

  // One document beyond the page tells whether a next page exists.
  const page = useLiveQuery({
    queryKey: [...queryKey, cursors],
    buildSource: (db) => buildPageQuery(buildSource(db), pageSize + 1, cursors.at(-1)),
  });
  const data = page.data?.slice(0, pageSize);

  return {
    ...page,
    data,
    totalCount: useCount(definition),
    offset: cursors.length * pageSize,
    hasNextPage: page.data?.length > pageSize,
    showNextPage: () => setPosition({ queryHash, cursors: [...cursors, getCursor(data.at(-1))] }),
    showPreviousPage: () => setPosition({ queryHash, cursors: cursors.slice(0, -1) }),
  };
}
