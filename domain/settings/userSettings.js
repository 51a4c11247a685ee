import { DAY_MS, getCaracasDate, getCaracasDayStart, HOUR_MS } from '../time/index.js';

export const NOTIFICATION_GROUPS = ['reports', 'orders', 'payments', 'instalments', 'chat'];

const DEFAULT_USER_SETTINGS = {
  isDiscoverable: true,
  mutedGroups: [],
  hasQuietHours: false,
  quietStartHour: 22,
  quietEndHour: 7,
};

/** Completes a `userSettings` document, which is null until the user changes a setting. */
export function resolveUserSettings(savedSettings) {
  return { ...DEFAULT_USER_SETTINGS, ...savedSettings };
}

function getNextCaracasHour(hour, nowMs) {
  const todayMs = getCaracasDayStart(getCaracasDate(nowMs)) + hour * HOUR_MS;
  return todayMs > nowMs ? todayMs : todayMs + DAY_MS;
}

/** Returns when the quiet hours that include `nowMs` end, or null outside quiet hours. */
function getQuietHoursEnd({ hasQuietHours, quietStartHour, quietEndHour }, nowMs) {
  if (!hasQuietHours) return null;
  const nextEndMs = getNextCaracasHour(quietEndHour, nowMs);
  return nextEndMs < getNextCaracasHour(quietStartHour, nowMs) ? nextEndMs : null;
}

/** Returns when a push of `group` may be sent: `nowMs`, a later time, or null for never. */
export function getPushDeliveryTime(settings, group, nowMs) {
  if (settings.mutedGroups.includes(group)) return null;
  const quietHoursEndMs = getQuietHoursEnd(settings, nowMs);
  if (quietHoursEndMs === null) return nowMs;
  // A night of messages would arrive as a burst of pushes. The Chat tab counts them instead.
  return group === 'chat' ? null : quietHoursEndMs;
}
