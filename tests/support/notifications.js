import { randomUUID } from 'node:crypto';
import { createNotification } from '@mapire/functions/src/notifications/createNotification.js';

/** Writes a notification as a function does. `now` is its creation time. */
export function seedNotification(server, user, { now, ...overrides } = {}) {
  const batch = server.db.batch();
  createNotification(batch, server.buildContext({ now }), {
    id: randomUUID(),
    userId: user.uid,
    group: 'payments',
    title: 'Pago aprobado',
    body: 'Tu recarga ya llegó.',
    deepLink: '/wallet',
    ...overrides,
  });
  return batch.commit();
}

export async function listUnreadIds(server) {
  const notifications = await server.listDocuments('notifications');
  return notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
}
