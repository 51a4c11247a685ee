import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { buildPageQuery } from '../api/firestore.js';
import { useCount } from './useCount.js';
import { useLiveQuery } from './useLiveQuery.js';

const DEFAULT_PAGE_SIZE = 20;

/**
 * Listens to one page of a definition with `getCursor(item)`. A new `queryKey` starts at page 1,
 * and a page that loses its last document returns to the previous one.
 */
export function usePagedQuery(definition) {
  const { queryKey, buildSource, getCursor, pageSize = DEFAULT_PAGE_SIZE } = definition;
  const queryHash = hashKey(queryKey);
  const [position, setPosition] = useState({ queryHash, cursors: [] });
  const { cursors } = position;
  const setCursors = (nextCursors) => setPosition({ queryHash, cursors: nextCursors });
  const showPreviousPage = () => setCursors(cursors.slice(0, -1));

  // One document beyond the page tells whether a next page exists.
  const page = useLiveQuery({
    queryKey: [...queryKey, cursors],
    buildSource: (db) => buildPageQuery(buildSource(db), pageSize + 1, cursors.at(-1)),
  });
  const data = page.data?.slice(0, pageSize);
  const offset = cursors.length * pageSize;
  const hasNextPage = page.data?.length > pageSize;
  const polledCount = useCount(definition);

  // The page is live and the count is polled, so the page decides wherever it can.
  function getTotalCount() {
    if (!page.data) return polledCount;
    const seenCount = offset + page.data.length;
    return hasNextPage ? Math.max(polledCount ?? 0, seenCount) : seenCount;
  }

  // React repeats a render that sets its own state, so the outdated page is never committed.
  if (position.queryHash !== queryHash) setCursors([]);
  else if (data?.length === 0 && cursors.length > 0) showPreviousPage();

  return {
    ...page,
    data,
    totalCount: getTotalCount(),
    offset,
    hasNextPage,
    showNextPage: () => setCursors([...cursors, getCursor(data.at(-1))]),
    showPreviousPage,
  };
}
