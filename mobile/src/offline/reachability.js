import { rejectAfterTimeout } from '@mapire/domain/time';

const PROBE_TIMEOUT_MS = 10_000;
const PROBE_INTERVAL_MS = 30_000;

/** Reports whether `pingServer` resolves, now and periodically, until the result is called. */
function startProbing(pingServer, onResult) {
  let isStopped = false;

  async function probeServer() {
    const [{ status }] = await Promise.allSettled([
      rejectAfterTimeout(pingServer(), PROBE_TIMEOUT_MS),
    ]);
    if (!isStopped) onResult(status === 'fulfilled');
  }

  probeServer();
  const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
  return () => {
    isStopped = true;
    clearInterval(timer);
  };
}

/**
 * Calls `onChange(isOnline)`. Android calls a connected network offline when its check against
 * Google's servers fails. The cause can be spent prepaid data or only a block on that check, so in
 * that state our own server decides.
 */
export function subscribeToReachability({ network, pingServer }, onChange) {
  let stopProbing = null;

  const unsubscribe = network.subscribeToConnectivity(({ isConnected, isOnline }) => {
    if (isConnected && !isOnline) {
      stopProbing ??= startProbing(pingServer, onChange);
    } else {
      stopProbing?.();
      stopProbing = null;
      onChange(isOnline);
    }
  });

  return () => {
    stopProbing?.();
    unsubscribe();
  };
}
