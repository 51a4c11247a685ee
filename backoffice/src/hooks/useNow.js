import { useInterval } from '@mantine/hooks';
import { MINUTE_MS } from '@mapire/domain/time';
import { useState } from 'react';

export function useNow() {
  const [now, setNow] = useState(Date.now);
  useInterval(() => setNow(Date.now()), MINUTE_MS, { autoInvoke: true });
  return now;
}
