import { hashKey } from '@tanstack/react-query';

/**
 * Returns `loadedList` (`{ loadedItems, hasNextPage }`) with `firstPage` in place of its start, so
 * that an item that was pushed off the first page stays listed. Returns null when the two no longer
 * overlap, since items could then be missing between them.
 */
export function replaceFirstPage(loadedList, firstPage, { pageSize, getCursor }) {
  if (!loadedList || !firstPage || firstPage.length < pageSize) return null;

  const { loadedItems, hasNextPage } = loadedList;
  const lastCursor = hashKey(getCursor(firstPage.at(-1)));
  const lastIndex = loadedItems.findIndex((item) => hashKey(getCursor(item)) === lastCursor);
  if (lastIndex === -1) return null;

  const firstPageIds = new Set(firstPage.map(({ id }) => id));
  const laterItems = loadedItems.slice(lastIndex + 1).filter(({ id }) => !firstPageIds.has(id));
  return { loadedItems: [...firstPage, ...laterItems], hasNextPage };
}
