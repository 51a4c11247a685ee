import { readStorageEntries } from '../utils/readStorageEntries';

const ITEM_FORMAT_VERSION = 1;

/** Stores each queued item under its own key, so that no write can damage another item. */
export function createQueueStorage(storage, keyPrefix) {
  const itemKeyPrefix = `${keyPrefix}queue:`;
  return {
    async loadItems() {
      const entries = await readStorageEntries(storage, itemKeyPrefix);
      return entries
        .map(([, { item }]) => item)
        .sort((first, second) => first.sequence - second.sequence);
    },
    saveItems(items) {
      return storage.multiSet(
        items.map((item) => [
          itemKeyPrefix + item.id,
          JSON.stringify({ version: ITEM_FORMAT_VERSION, item }),
        ]),
      );
    },
    removeItems(items) {
      return storage.multiRemove(items.map(({ id }) => itemKeyPrefix + id));
    },
  };
}
