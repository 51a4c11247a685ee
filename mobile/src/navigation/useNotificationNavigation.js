import { useEffect } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { useMarkNotificationsRead } from '../hooks/useMarkNotificationsRead';
import { isDeepLinkOnScreen, openDeepLink } from './linking';

/** Opens the screen of a tapped push, and shows no banner for the screen that is already open. */
export function useNotificationNavigation(navigationRef, isReady) {
  const { notifications } = useDependencies().device;
  const markRead = useMarkNotificationsRead();

  useEffect(() => {
    if (!isReady) return undefined;
    notifications.setForegroundFilter(
      (deepLink) => !deepLink || !isDeepLinkOnScreen(navigationRef, deepLink),
    );
    const unsubscribe = notifications.subscribeToNotificationTaps((deepLink) => {
      markRead({ deepLink });
      openDeepLink(navigationRef, deepLink);
    });
    return () => {
      notifications.setForegroundFilter(() => false);
      unsubscribe();
    };
  }, [isReady, markRead, navigationRef, notifications]);
}
