import { z } from 'zod';

/** The notification groups that the inbox lists. Chat has its own unread state. */
export const INBOX_GROUPS = ['reports', 'orders', 'payments', 'instalments'];

const MAX_TIME_MS = Date.UTC(9999, 0);

/**
 * Selects the notifications to mark as read: those that open `deepLink` and were created up to
 * `createdUntil` (epoch milliseconds). An absent field restricts nothing.
 */
export const readMarkerSchema = z.object({
  deepLink: z.string().startsWith('/').max(300).nullish(),
  createdUntil: z.int().min(0).max(MAX_TIME_MS).nullish(),
});

export function isCoveredByReadMarker(notification, { deepLink, createdUntil }) {
  return (
    notification.deepLink === (deepLink ?? notification.deepLink) &&
    notification.createdAt <= (createdUntil ?? Infinity)
  );
}
