import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';

// Android 13 shows the permission prompt only once a channel exists.
function createChannel() {
  return Notifications.setNotificationChannelAsync('default', {
    name: 'Mapire',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function getDeepLink(notification) {
  return notification.request.content.data?.deepLink;
}

/** Returns `{ granted, canAskAgain }`. */
export function getPushPermission() {
  return Notifications.getPermissionsAsync();
}

export async function requestPushPermission() {
  await createChannel();
  return Notifications.requestPermissionsAsync();
}

/** Returns the device's push token, or null in Expo Go, which cannot receive remote pushes. */
export async function getPushToken() {
  if (isRunningInExpoGo()) return null;
  await createChannel();
  return (await Notifications.getDevicePushTokenAsync()).data;
}

/** Makes the current push token undeliverable. `getPushToken` then obtains a working one. */
export function invalidatePushToken() {
  return Notifications.unregisterForNotificationsAsync();
}

/** Removes the app's notifications from the tray, and forgets a tap that has not been handled. */
export function dismissNotifications() {
  Notifications.clearLastNotificationResponse();
  return Notifications.dismissAllNotificationsAsync();
}

/** `shouldShow(deepLink)` decides whether a push that arrives in the foreground is shown. */
export function setForegroundFilter(shouldShow) {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isShown = shouldShow(getDeepLink(notification));
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });
}

/** Calls `onDeepLink` for the tap that launched the app and for each later tap. */
export function subscribeToNotificationTaps(onDeepLink) {
  const handleResponse = (response) => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const deepLink = getDeepLink(response.notification);
    if (deepLink) onDeepLink(deepLink);
  };

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
