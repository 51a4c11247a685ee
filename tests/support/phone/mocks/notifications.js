import { getPermission, requestPermission, system } from './system';

const tapListeners = new Set();
let foregroundHandler;

export const DEVICE_PUSH_TOKEN = 'device-push-token';

export const AndroidImportance = { HIGH: 6 };
export const setNotificationChannelAsync = async () => {};
export const dismissAllNotificationsAsync = jest.fn(async () => {});
export const unregisterForNotificationsAsync = jest.fn(async () => {});
export const getPermissionsAsync = () => getPermission('notifications');
export const requestPermissionsAsync = () => requestPermission('notifications');
export const getDevicePushTokenAsync = async () => ({ data: DEVICE_PUSH_TOKEN });
export const getLastNotificationResponse = () => system.lastNotificationResponse;

export function clearLastNotificationResponse() {
  system.lastNotificationResponse = null;
}

export function setNotificationHandler(handler) {
  foregroundHandler = handler;
}

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}

const buildNotification = ({ deepLink }) => ({ request: { content: { data: { deepLink } } } });

/** The user taps a push, whether or not the app is running. */
export function tapPush(push) {
  const response = { notification: buildNotification(push) };
  system.lastNotificationResponse = response;
  tapListeners.forEach((listener) => listener(response));
}

/** A push arrives in the foreground. Resolves to whether the system shows its banner. */
export async function receivePush(push) {
  return (await foregroundHandler.handleNotification(buildNotification(push))).shouldShowBanner;
}
