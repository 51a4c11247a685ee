import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { subscribeToSource } from '../api/firestore.js';
import { useDependencies } from './useDependencies.js';

const FIRST_SNAPSHOT_TIMEOUT_MS = 12_000;

/** Listens to a query definition of api/. Returns `{ data, error, refetch }`. */
export function useLiveQuery({ queryKey, buildSource }) {
  const { backend } = useDependencies();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState({});
  const subscriptionKey = hashKey([queryKey, retryCount]);
  const buildCurrentSource = useEffectEvent(() => buildSource(backend.db));

  useEffect(() => {
    const timer = setTimeout(
      () => publishResult({ error: new Error('no snapshot arrived from the server') }),
      FIRST_SNAPSHOT_TIMEOUT_MS,
    );
    function publishResult(outcome) {
      clearTimeout(timer);
      setResult({ ...outcome, subscriptionKey });
    }
    const unsubscribe = subscribeToSource(
      buildCurrentSource(),
      (data) => publishResult({ data }),
      (error) => publishResult({ error }),
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [subscriptionKey]);

  const { data, error } = result.subscriptionKey === subscriptionKey ? result : {};
  return { data, error, refetch: () => setRetryCount(retryCount + 1) };
}
