import { MINUTE_MS } from '@mapire/domain/time';
import { useEffect, useState } from 'react';

/** Returns the time in epoch milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
