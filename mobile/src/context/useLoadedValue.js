import { useEffect, useEffectEvent, useState } from 'react';

/** Calls `loadValue` on mount. Returns null until it resolves, and throws its error in render. */
export function useLoadedValue(loadValue) {
  const [result, setResult] = useState({ value: null });
  const startLoading = useEffectEvent(loadValue);

  useEffect(() => {
    startLoading().then(
      (value) => setResult({ value }),
      (error) => setResult({ error }),
    );
  }, []);

  if (result.error) throw result.error;
  return result.value;
}
