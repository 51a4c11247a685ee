import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { createQueryClient } from './queryClient';
import { serializeQueryCache } from './serializeQueryCache';

// The cache only holds copies of server data: raising the version discards it.
const CACHE_SCHEMA_VERSION = '1';

// A query whose last refetch failed keeps its data, so the default "success only" would lose it.
const DEHYDRATE_OPTIONS = {
  shouldDehydrateQuery: ({ state, meta }) =>
    state.data !== undefined && meta?.isPersisted !== false,
};

const CACHE_KEY_SUFFIX = 'queryCache';

/** Removes the saved queries of every user. */
export async function eraseSavedQueries(storage) {
  await storage.multiRemove(
    (await storage.getAllKeys()).filter((key) => key.endsWith(CACHE_KEY_SUFFIX)),
  );
}

/** Restores one user's saved queries into a new QueryClient. */
export async function loadQueryCache({ storage, keyPrefix, reportError }) {
  let isSaving = false;
  const queryClient = createQueryClient();
  const persister = createAsyncStoragePersister({
    key: keyPrefix + CACHE_KEY_SUFFIX,
    serialize: serializeQueryCache,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Saves are throttled, so one can still be due after sign-out.
      setItem: (key, json) => (isSaving ? storage.setItem(key, json) : undefined),
    },
  });
  const options = { queryClient, persister, buster: CACHE_SCHEMA_VERSION };

  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(reportError);

  return {
    queryClient,
    /** Saves each change until the returned function is called. */
    startSaving() {
      isSaving = true;
      const unsubscribe = persistQueryClientSubscribe({
        ...options,
        dehydrateOptions: DEHYDRATE_OPTIONS,
      });
      return () => {
        isSaving = false;
        unsubscribe();
      };
    },
  };
}
