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
      .map((write) => ({ ...write, sequence: ++lastSequence, createdAt: Date.now() }));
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

  // A change that is not saved only makes the item repeat an idempotent step after a restart, so a
  // full storage does not stop the queue from sending.
  async function updateItem(itemId, changes) {
    if (!getItem(itemId)) return;
    const updatedItem = { ...getItem(itemId), ...changes };
    store.setState({ items: listItems().map((item) => (item.id === itemId ? updatedItem : item)) });
    await queueStorage.saveItems([updatedItem]).catch(reportError);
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
