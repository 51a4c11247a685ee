import { loadQueueItems } from './queueItems';
import { createQueueRunner } from './queueRunner';
import { needsUpload } from './queueScheduling';

/**
 * The one queue for writes that must survive a lost connection or a restart.
 *
 * A write is `{ id, kind, groupId, payload, file?, dependsOn? }`. `file` is
 * `{ name, contentType, area }` and is uploaded first. The queue adds `sequence`, `createdAt`,
 * `mediaUrl` after the upload, `refusal` when the write is refused, and `isDispatched` while the
 * server may have accepted it.
 */
export async function loadWriteQueue({
  queueStorage,
  sendItem,
  uploadFile,
  deleteFile,
  reportError,
}) {
  const { store, listItems, getItem, addItems, updateItem, removeItems, setUploadProgress } =
    await loadQueueItems({ queueStorage, reportError });

  function deleteItemFiles(items) {
    const deletions = items.filter(({ file }) => file).map(({ file }) => deleteFile(file.name));
    return Promise.all(deletions).catch(reportError);
  }

  async function uploadItem({ id, file }, signal) {
    try {
      const onProgress = (progress) => setUploadProgress(id, progress);
      await updateItem(id, { mediaUrl: await uploadFile(file, { signal, onProgress }) });
    } finally {
      setUploadProgress(id, null);
    }
  }

  async function deliverItem(item, signal) {
    const markDispatched = () => {
      if (signal.aborted) throw new Error(`the attempt for item ${item.id} was aborted`);
      return updateItem(item.id, { isDispatched: true });
    };
    await sendItem(item, { markDispatched });
    await removeItems([item]);
    await deleteItemFiles([item]);
  }

  const runner = createQueueRunner({
    listItems,
    processItem: (item, signal) =>
      needsUpload(item) ? uploadItem(item, signal) : deliverItem(item, signal),
    recordRefusal: ({ id }, refusal) => updateItem(id, { refusal, isDispatched: false }),
    reportError,
  });

  /**
   * Removes an item and the items that depend on it, keeps their files, and returns them. Returns
   * null when the item has been sent or may have been.
   */
  async function dequeueItem(itemId) {
    if (!getItem(itemId) || getItem(itemId).isDispatched) return null;
    const items = listItems().filter(({ id, dependsOn }) => id === itemId || dependsOn === itemId);
    items.forEach(({ id }) => runner.abortAttempt(id));
    await removeItems(items);
    runner.processQueue();
    return items;
  }

  return {
    store,
    start: runner.start,
    stop: runner.stop,
    retryNow: runner.retryNow,
    dequeueItem,

    /** Resolves once every write is in storage. Only then may a screen confirm. */
    async enqueueWrites(writes) {
      await addItems(writes);
      runner.processQueue();
    },

    async retryItem(itemId) {
      await updateItem(itemId, { refusal: null });
      runner.retryNow();
    },

    /** Like `dequeueItem`, and deletes the files. Resolves to whether the item was removed. */
    async discardItem(itemId) {
      const items = await dequeueItem(itemId);
      if (items) await deleteItemFiles(items);
      return items !== null;
    },
  };
}
