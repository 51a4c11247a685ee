import { useIsFocused } from '@react-navigation/native';
import { hashKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { restartConnection } from '../api/backend';
import { fetchSource, subscribeToSource } from '../api/firestore';
import { useDependencies } from '../context/DependenciesContext';
import { useIsOffline } from '../context/NetworkContext';

const FIRST_SNAPSHOT_TIMEOUT_MS = 12_000;
const CONNECTION_ERROR = new Error('no snapshot arrived from the server');

/**
 * Returns `{ data, error, refetch }` for a query definition of api/. Saved data is returned at
 * once, and a listener keeps it current while the screen is focused. `data` is undefined until
 * there is any; `error` is set when the listener fails, or when the server cannot be reached.
 *
 * `isEssential` keeps the data when the saved cache is full. `isPersisted: false` never saves it.
 */
export function useLiveQuery(
  { queryKey, buildSource, isEssential, isPersisted },
  { isEnabled = true, onServerData } = {},
) {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const isListening = useIsFocused() && isEnabled;
  const [retryCount, setRetryCount] = useState(0);
  const [failure, setFailure] = useState(null);
  const subscriptionKey = hashKey([queryKey, retryCount]);

  const { data, refetch: fetchOnce } = useQuery({
    queryKey,
    queryFn: () => fetchSource(buildSource(backend.db)),
    enabled: false,
    retry: false,
    meta: { isEssential, isPersisted },
  });

  const startListener = useEffectEvent(() => {
    const timer = setTimeout(() => handleError(CONNECTION_ERROR), FIRST_SNAPSHOT_TIMEOUT_MS);
    function handleError(error) {
      clearTimeout(timer);
      setFailure({ subscriptionKey, error });
    }
    function handleData(serverData) {
      clearTimeout(timer);
      setFailure(null);
      queryClient.setQueryData(queryKey, serverData);
      onServerData?.(serverData);
    }
    const unsubscribe = subscribeToSource(buildSource(backend.db), handleData, handleError);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  });

  useEffect(() => (isListening ? startListener() : undefined), [isListening, subscriptionKey]);

  async function refetch() {
    setRetryCount((count) => count + 1);
    await restartConnection(backend);
    return fetchOnce();
  }

  const listenerError = failure?.subscriptionKey === subscriptionKey ? failure.error : null;
  return { data, error: listenerError ?? (isOffline ? CONNECTION_ERROR : null), refetch };
}
