// What the phone's operating system answers. A test changes `system`; setup.js resets it.

export const system = {};

export function resetSystem() {
  Object.assign(system, {
    /** Each is "undetermined" (granted when asked), "granted" or "denied". */
    permissions: {
      camera: 'undetermined',
      location: 'undetermined',
      microphone: 'undetermined',
      notifications: 'undetermined',
    },
    getPosition: async () => ({
      coords: { latitude: 10.4762, longitude: -66.8079, accuracy: 12.4 },
    }),
    openPicker: async () => ({ canceled: true, assets: null }),
    pendingPickerResult: null,
    lastNotificationResponse: null,
    openedUrls: [],
  });
}

export async function getPermission(name) {
  const status = system.permissions[name];
  return { granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export function requestPermission(name) {
  if (system.permissions[name] === 'undetermined') system.permissions[name] = 'granted';
  return getPermission(name);
}
