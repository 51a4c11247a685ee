import { HOUR_MS } from '@mapire/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchCapabilities } from '../api/capabilities';
import { useDependencies } from '../context/DependenciesContext';
import { useSaveState, useStoreValue } from '../context/StoreContext';
import { capabilitiesStore } from '../stores/capabilitiesStore';

/** Keeps `capabilitiesStore` current. The root navigator calls it once. */
export function useCapabilitiesSync() {
  const { backend } = useDependencies();
  const saveCapabilities = useSaveState(capabilitiesStore);
  const { data } = useQuery({
    queryKey: ['capabilities'],
    queryFn: () => fetchCapabilities(backend),
    staleTime: HOUR_MS,
  });

  useEffect(() => {
    if (data) saveCapabilities(data);
  }, [data, saveCapabilities]);
}

/** Returns false once the server has said that it has no provider called `providerName`. */
export function useIsProviderAvailable(providerName) {
  return useStoreValue(capabilitiesStore, (state) => state[providerName] !== false);
}

export function useCanUploadMedia() {
  const { mediaStore } = useDependencies();
  return useIsProviderAvailable('mediaStore') && Boolean(mediaStore);
}
