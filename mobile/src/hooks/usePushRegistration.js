import { useQuery } from '@tanstack/react-query';
import { registerPushToken } from '../api/pushTokens';
import { useDependencies } from '../context/DependenciesContext';
import { usePersistedStore } from '../context/StoreContext';
import { sessionStore } from '../stores/sessionStore';
import { useIsProviderAvailable } from './useCapabilities';
import { usePushPermission } from './usePushPermission';

/** Registers a new or changed push token. A failure is retried on reconnect and on foreground. */
export function usePushRegistration() {
  const { backend, device } = useDependencies();
  const session = usePersistedStore(sessionStore);
  const isPushAvailable = useIsProviderAvailable('pushGateway');
  const { isGranted } = usePushPermission();

  async function registerCurrentToken() {
    const pushToken = await device.notifications.getPushToken();
    if (pushToken && pushToken !== session.getState().pushToken) {
      await registerPushToken(backend, pushToken);
      await session.saveState({ pushToken });
    }
    return pushToken;
  }

  useQuery({
    queryKey: ['pushRegistration'],
    queryFn: registerCurrentToken,
    enabled: isPushAvailable && isGranted === true,
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
}
