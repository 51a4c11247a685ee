import * as Network from 'expo-network';
import { AppState } from 'react-native';

/** Reports the current and each later connectivity. It is a hint: "online" can pass no traffic. */
export function subscribeToConnectivity(onChange) {
  const handleState = ({ isConnected, isInternetReachable }) =>
    onChange({ isOnline: isConnected !== false && isInternetReachable !== false });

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
