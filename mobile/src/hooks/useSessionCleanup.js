import { useEffect } from 'react';
import { endAuthSession } from '../api/accounts';
import { useDependencies } from '../context/DependenciesContext';
import { useReconnectCount } from '../context/NetworkContext';
import { useSaveState, useStoreValue } from '../context/StoreContext';
import { eraseAllUserData, eraseSavedUserData } from '../offline/eraseUserData';
import { sessionStore } from '../stores/sessionStore';

/** Removes what an ended session left on the phone. It runs once that user's screens are gone. */
export function useSessionCleanup() {
  const { backend, device, storage, reportError } = useDependencies();
  const reconnectCount = useReconnectCount();
  const saveSession = useSaveState(sessionStore);
  const endedUserId = useStoreValue(sessionStore, (session) => session.endedUserId);
  const endReason = useStoreValue(sessionStore, (session) => session.endReason);
  const hasStalePushToken = useStoreValue(
    sessionStore,
    ({ userId, pushToken }) => userId === null && pushToken !== null,
  );

  useEffect(() => {
    if (!endedUserId) return;
    const eraseUserData = endReason === 'deleted' ? eraseAllUserData : eraseSavedUserData;
    Promise.all([
      endAuthSession(backend),
      eraseUserData({ storage, device }, endedUserId),
      device.files.deleteTemporaryFiles(),
      device.photos.clearImageCache(),
      device.notifications.dismissNotifications(),
    ]).then(() => saveSession({ endedUserId: null }), reportError);
  }, [backend, device, endedUserId, endReason, reportError, saveSession, storage]);

  // After an offline sign-out the gateway still holds the token, so this repeats on reconnect.
  useEffect(() => {
    if (!hasStalePushToken) return;
    device.notifications
      .invalidatePushToken()
      .then(() => saveSession({ pushToken: null }), reportError);
  }, [device, hasStalePushToken, reconnectCount, reportError, saveSession]);
}
