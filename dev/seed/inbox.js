import { HOUR_MS } from '@mapire/domain/time';
import { TEST_LOGINS } from './testLogins.js';

/** The other seeds create the notifications. This leaves only the recent ones unread. */
export async function seedInbox(server, users) {
  const createdUntil = Date.now() - HOUR_MS;
  const citizenKeys = Object.keys(TEST_LOGINS).filter((key) => TEST_LOGINS[key].profile);
  await Promise.all(
    citizenKeys.map((key) => server.call('markNotificationsRead', users[key], { createdUntil })),
  );
}
