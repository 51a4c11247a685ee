const MAX_RELATED_ITEM_COUNT = 4;

/** One more than is shown, because a list of candidates can hold the item itself. */
export const RELATED_CANDIDATE_COUNT = MAX_RELATED_ITEM_COUNT + 1;

/** Returns other items of the same type, followed by the newest of any type. */
export function selectRelatedItems(item, sameTypeItems, newestItems) {
  return [...sameTypeItems, ...newestItems.filter(({ type }) => type !== item.type)]
    .filter(({ id }) => id !== item.id)
    .slice(0, MAX_RELATED_ITEM_COUNT);
}
