import { createStore } from 'zustand';
import { readStorageEntries } from '../utils/readStorageEntries';

/**
 * Reads every store saved under `keyPrefix`, so that each one later opens synchronously.
 * A store definition is `{ name, scope, version, initialState }`; `scope` is "device" or "user".
 */
export async function loadStoreRegistry(storage, keyPrefix) {
  const storeKeyPrefix = `${keyPrefix}store:`;
  const savedRecords = new Map(await readStorageEntries(storage, storeKeyPrefix));
  const openStores = new Map();

  function openStore({ name, version, initialState }) {
    const store = createStore(() => ({ ...initialState, ...savedRecords.get(name)?.state }));
    return {
      ...store,
      /** Applies `update` like zustand's setState, and resolves once the state is in storage. */
      saveState(update) {
        store.setState(update);
        return storage.setItem(
          storeKeyPrefix + name,
          JSON.stringify({ version, state: store.getState() }),
        );
      },
    };
  }

  return {
    getStore(definition) {
      if (!openStores.has(definition.name)) openStores.set(definition.name, openStore(definition));
      return openStores.get(definition.name);
    },
  };
}
