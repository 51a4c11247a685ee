// The app's `device.notifications` for the preview, which receives no push. It remembers the
// permission, so that both states of the prompt can be seen.
const PERMISSION_KEY = 'dev:isPushGranted';

export async function getPushPermission() {
  return { granted: localStorage.getItem(PERMISSION_KEY) !== null, canAskAgain: true };
}

export function requestPushPermission() {
  localStorage.setItem(PERMISSION_KEY, 'true');
  return getPushPermission();
}

export async function getPushToken() {
  return null;
}

export async function invalidatePushToken() {}

export async function dismissNotifications() {}

export function setForegroundFilter() {}

export function subscribeToNotificationTaps() {
  return () => {};
}
