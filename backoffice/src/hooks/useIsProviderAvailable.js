import { HOUR_MS } from '@mapire/domain/time';
import { useQuery } from '@tanstack/react-query';
import { callFunction } from '../api/backend.js';
import { useDependencies } from './useDependencies.js';

/** Returns false once the server has said that it has no provider called `providerName`. */
export function useIsProviderAvailable(providerName) {
  const { backend } = useDependencies();
  const { data: capabilities } = useQuery({
    queryKey: ['capabilities'],
    queryFn: () => callFunction(backend, 'getCapabilities'),
    staleTime: HOUR_MS,
  });
  return capabilities?.[providerName] !== false;
}
