import { useEffect, useState } from 'react';
import { refreshStaleClaims, subscribeToAuthUserId, subscribeToProfile } from '../api/accounts';
import { useDependencies } from '../context/DependenciesContext';
import { useSaveState, useStoreValue } from '../context/StoreContext';
import { sessionStore } from '../stores/sessionStore';

/** Returns the saved session at once, and keeps it in step with Firebase Auth and the profile. */
export function useSession() {
  const { backend, reportError } = useDependencies();
  const userId = useStoreValue(sessionStore, (state) => state.userId);
  const hasProfile = useStoreValue(sessionStore, (state) => state.profile !== null);
  const saveSession = useSaveState(sessionStore);
  const [authUserId, setAuthUserId] = useState(null);
  const isAuthConfirmed = userId !== null && authUserId === userId;

  useEffect(
    () =>
      subscribeToAuthUserId(backend, (currentUserId) => {
        setAuthUserId(currentUserId);
        if (currentUserId === null) saveSession(sessionStore.initialState);
      }),
    [backend, saveSession],
  );

  useEffect(() => {
    if (!isAuthConfirmed || !hasProfile) return undefined;
    const handleProfile = (profile) => {
      saveSession({ profile });
      if (profile) refreshStaleClaims(backend, profile).catch(reportError);
    };
    return subscribeToProfile(backend, userId, handleProfile, reportError);
  }, [backend, hasProfile, isAuthConfirmed, reportError, saveSession, userId]);

  return { userId, hasProfile, isAuthConfirmed };
}
