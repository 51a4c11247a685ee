import { createContext, use, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { loadStoreRegistry } from '../stores/storeRegistry';
import { useDependencies } from './DependenciesContext';
import { useShowToast } from './ToastContext';
import { useLoadedValue } from './useLoadedValue';

const StoreContext = createContext({});

/** Loads the saved stores of `scope`, and renders `children` once they are in memory. */
export function StoreProvider({ scope, keyPrefix, children }) {
  const { storage } = useDependencies();
  const parentRegistries = use(StoreContext);
  const registry = useLoadedValue(() => loadStoreRegistry(storage, keyPrefix));
  const registries = useMemo(
    () => ({ ...parentRegistries, [scope]: registry }),
    [parentRegistries, scope, registry],
  );
  return registry && <StoreContext value={registries}>{children}</StoreContext>;
}

/** Returns the zustand store of `definition` without subscribing to it. */
export function usePersistedStore(definition) {
  return use(StoreContext)[definition.scope].getStore(definition);
}

export function useStoreValue(definition, selectValue) {
  return useStore(usePersistedStore(definition), selectValue);
}

/** Returns `saveState(update)`, which resolves to false and tells the user when storage fails. */
export function useSaveState(definition) {
  const { t } = useTranslation();
  const { reportError } = useDependencies();
  const showToast = useShowToast();
  const store = usePersistedStore(definition);

  return useCallback(
    async (update) => {
      try {
        await store.saveState(update);
        return true;
      } catch (error) {
        reportError(error);
        showToast({ message: t('errors.storage_full'), isError: true });
        return false;
      }
    },
    [store, reportError, showToast, t],
  );
}
