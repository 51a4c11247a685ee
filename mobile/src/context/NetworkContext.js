import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useReducer, useState } from 'react';
import { restartConnection } from '../api/backend';
import { fetchCapabilities } from '../api/capabilities';
import { subscribeToReachability } from '../offline/reachability';
import { useDependencies } from './DependenciesContext';

const IsOfflineContext = createContext(false);
const ReconnectCountContext = createContext(0);

export function NetworkProvider({ children }) {
  const { backend, device, reportError } = useDependencies();
  const [isOffline, setIsOffline] = useState(false);
  const [reconnectCount, countReconnect] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    let wasOnline = true;
    const pingServer = () => fetchCapabilities(backend);
    return subscribeToReachability({ network: device.network, pingServer }, (isOnline) => {
      if (isOnline && !wasOnline) countReconnect();
      wasOnline = isOnline;
      setIsOffline(!isOnline);
      onlineManager.setOnline(isOnline);
    });
  }, [backend, device]);

  useEffect(
    () =>
      device.network.subscribeToAppState(({ isForeground }) => {
        if (isForeground) countReconnect();
        focusManager.setFocused(isForeground);
      }),
    [device],
  );

  useEffect(() => {
    if (reconnectCount > 0) restartConnection(backend).catch(reportError);
  }, [backend, reconnectCount, reportError]);

  return (
    <IsOfflineContext value={isOffline}>
      <ReconnectCountContext value={reconnectCount}>{children}</ReconnectCountContext>
    </IsOfflineContext>
  );
}

export function useIsOffline() {
  return use(IsOfflineContext);
}

/** Increases on each reconnect and each return to the foreground. An effect retries on it. */
export function useReconnectCount() {
  return use(ReconnectCountContext);
}
