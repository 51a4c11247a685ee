/**
 * Copies `item` to the cached first page of a newest-first list, if it is listed there or is the
 * newest. An unfocused list has no listener, so offline it would otherwise lack the item.
 */
export function copyToCachedList(queryClient, { queryKey, getCursor }, item) {
  queryClient.setQueryData(queryKey, (items = []) => {
    if (items.some(({ id }) => id === item.id)) {
      return items.map((listedItem) => (listedItem.id === item.id ? item : listedItem));
    }
    const isNewest = items.every((listedItem) => getCursor(listedItem)[0] < getCursor(item)[0]);
    return isNewest ? [item, ...items] : items;
  });
}
