import * as Notifications from 'expo-notifications';
import { fetchPushes } from '../../controlClient';

const POLL_INTERVAL_MS = 4000;

/** Shows each new message of the fake PushGateway as a local notification. */
export function relayPushes(environment, auth) {
  const shownCountsByUserId = new Map();

  async function showNewPushes() {
    const userId = auth.currentUser?.uid;
    if (!userId) return;
    const pushes = await fetchPushes(environment, userId);
    const newPushes = pushes.slice(shownCountsByUserId.get(userId) ?? pushes.length);
    shownCountsByUserId.set(userId, pushes.length);

    for (const { title, body, notificationId, deepLink } of newPushes) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, data: { notificationId, deepLink } },
        trigger: null,
      });
    }
  }

  setInterval(
    () => showNewPushes().catch((error) => console.log(`push relay: ${error.message}`)),
    POLL_INTERVAL_MS,
  );
}
