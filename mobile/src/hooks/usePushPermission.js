import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../context/DependenciesContext';

const PERMISSION_QUERY_KEY = ['pushPermission'];

/** Returns `{ isGranted, canAskAgain, requestPermission }`. The flags are undefined until read. */
export function usePushPermission() {
  const { notifications, systemApps } = useDependencies().device;
  const queryClient = useQueryClient();
  // Always stale, so that it is read again when the user returns from Settings.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPushPermission(),
    staleTime: 0,
    meta: { isPersisted: false },
  });

  async function requestPermission() {
    if (permission.canAskAgain) {
      queryClient.setQueryData(PERMISSION_QUERY_KEY, await notifications.requestPushPermission());
    } else {
      await systemApps.openSettings();
    }
  }

  return {
    isGranted: permission?.granted,
    canAskAgain: permission?.canAskAgain,
    requestPermission,
  };
}
