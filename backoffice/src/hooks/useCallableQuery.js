import { useQuery } from '@tanstack/react-query';
import { callFunction } from '../api/backend.js';
import { useDependencies } from './useDependencies.js';

/** A query over the read-only Cloud Function `name`. A failure shows at once, for QueryContent. */
export function useCallableQuery(name, input, options) {
  const { backend } = useDependencies();
  return useQuery({
    queryKey: [name, input],
    queryFn: () => callFunction(backend, name, input),
    networkMode: 'always',
    retry: false,
    ...options,
  });
}
