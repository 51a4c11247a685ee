import { chatStore } from '../stores/chatStore';
import { feedbackDraftStore } from '../stores/feedbackDraftStore';
import { paymentRequestsStore } from '../stores/paymentRequestsStore';
import { reportFormsStore } from '../stores/reportFormsStore';
import { loadStoreRegistry } from '../stores/storeRegistry';
import { createQueueStorage } from './queueStorage';
import { getKeyPrefix } from './userData';

/** The stores that hold unsent work or an unconfirmed payment, and their keys that do not. */
const RETAINED_STORES = [
  { store: chatStore, erasedKeys: ['contacts', 'downloadedPhotoIds'] },
  { store: feedbackDraftStore, erasedKeys: [] },
  { store: paymentRequestsStore, erasedKeys: [] },
  { store: reportFormsStore, erasedKeys: ['lastLocation', 'chosenParishId'] },
];

async function listKeys(storage, keyPrefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** Erases what the phone holds for `userId`, except the write queue and RETAINED_STORES. */
export async function eraseSavedUserData({ storage }, userId) {
  const keyPrefix = getKeyPrefix(userId);
  const isRetained = (key) =>
    key.startsWith(`${keyPrefix}queue:`) ||
    RETAINED_STORES.some(({ store }) => key === `${keyPrefix}store:${store.name}`);
  await storage.multiRemove((await listKeys(storage, keyPrefix)).filter((key) => !isRetained(key)));

  const registry = await loadStoreRegistry(storage, keyPrefix);
  for (const { store, erasedKeys } of RETAINED_STORES) {
    for (const key of erasedKeys) {
      await registry.getStore(store).saveState({ [key]: store.initialState[key] });
    }
  }
}

/** Erases everything that the phone holds for `userId`, unsent items and their files included. */
export async function eraseAllUserData({ storage, device }, userId) {
  const keyPrefix = getKeyPrefix(userId);
  const [queuedItems, registry] = await Promise.all([
    createQueueStorage(storage, keyPrefix).loadItems(),
    loadStoreRegistry(storage, keyPrefix),
  ]);
  const { forms } = registry.getStore(reportFormsStore).getState();
  const fileNames = [
    ...queuedItems.flatMap(({ file }) => file?.name ?? []),
    ...forms.flatMap(({ values }) => values.photoNames),
  ];

  // Storage holds the only list of these files, so they go first.
  await Promise.all(fileNames.map((name) => device.files.deleteFile(name)));
  await storage.multiRemove(await listKeys(storage, keyPrefix));
}
