import { RefusalError } from '@mapire/domain/errors';
import { createStore } from 'zustand';

/** Keeps the queued items in a zustand store and in `queueStorage`. */
export async function loadQueueItems({ queueStorage, reportError }) {
  const savedItems = await queueStorage.loadItems();
  const store = createStore(() => ({ items: savedItems, uploadProgressById: {} }));
  // The phone's clock can move backwards, so a counter orders the items.
  let lastSequence = savedItems.at(-1)?.sequence ?? 0;

  const listItems = () => store.getState().items;
  const getItem = (itemId) => listItems().find(({ id }) => id === itemId);

  async function addItems(writes) {
    const items = writes
      .filter(({ id }) => !getItem(id))
      .map((write) => ({
        ...write,
        sequence: ++lastSequence,
        createdAt: Date.now(),
        isDispatched: false,
      }));
    if (items.length === 0) return;
    try {
      await queueStorage.saveItems(items);
    } catch (error) {
      throw new RefusalError(
        'storage_full',
        `saving ${items.length} items failed: ${error.message}`,
      );
    }
    store.setState({ items: [...listItems(), ...items.filter(({ id }) => !getItem(id))] });
  }

  // Without `mediaUrl` and `refusal` an item is no larger than when it was added, so it fits in a
  // full storage. Losing those two only repeats an idempotent step after a restart, whereas losing
  // `isDispatched` would let the user cancel a write that the server has.
  async function saveRequiredFields(itemId) {
    if (!getItem(itemId)) return;
    const { mediaUrl, refusal, ...requiredFields } = getItem(itemId);
    await queueStorage.saveItems([requiredFields]);
  }

  /** Never rejects, so a storage that accepts no write does not stop the queue from sending. */
  async function updateItem(itemId, changes) {
    if (!getItem(itemId)) return;
    const updatedItem = { ...getItem(itemId), ...changes };
    store.setState({ items: listItems().map((item) => (item.id === itemId ? updatedItem : item)) });
    await queueStorage
      .saveItems([updatedItem])
      .catch(() => saveRequiredFields(itemId))
      .catch(reportError);
  }

  async function removeItems(items) {
    const removedIds = items.map(({ id }) => id);
    store.setState({ items: listItems().filter(({ id }) => !removedIds.includes(id)) });
    await queueStorage.removeItems(items);
  }

  /** `progress` runs from 0 to 1. Null clears it. */
  function setUploadProgress(itemId, progress) {
    const uploadProgressById = { ...store.getState().uploadProgressById, [itemId]: progress };
    if (progress === null) delete uploadProgressById[itemId];
    store.setState({ uploadProgressById });
  }

  return { store, listItems, getItem, addItems, updateItem, removeItems, setUploadProgress };
}
