import * as Network from 'expo-network';
import { AppState } from 'react-native';

/**
 * Reports the current and each later `{ isConnected, isOnline }`. `isOnline` is the system's own
 * estimate, which can be wrong either way.
 */
export function subscribeToConnectivity(onChange) {
  const handleState = ({ isConnected, isInternetReachable }) =>
    onChange({ isConnected, isOnline: isConnected !== false && isInternetReachable !== false });

  Network.getNetworkStateAsync().then(handleState);
  const subscription = Network.addNetworkStateListener(handleState);
  return () => subscription.remove();
}

export function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', (state) =>
    onChange({ isForeground: state === 'active' }),
  );
  return () => subscription.remove();
}
