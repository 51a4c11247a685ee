import { getSessionStatus, getSuspension } from '@mapire/domain/accounts';
import { useEffect, useState } from 'react';
import {
  refreshStaleClaims,
  subscribeToAccount,
  subscribeToAuthUserId,
  subscribeToProfile,
} from '../api/accounts';
import { restartConnection } from '../api/backend';
import { useDependencies } from '../context/DependenciesContext';
import { useSaveState, useStoreValue } from '../context/StoreContext';
import { endSession, getSessionStage, sessionStore, updateSession } from '../stores/sessionStore';
import { useSessionCleanup } from './useSessionCleanup';

function applyAccount(session, account, authTimeSeconds) {
  const status = getSessionStatus(account, authTimeSeconds);
  if (status === 'revoked' || status === 'deleted') return endSession(session, status);
  return updateSession(session, {
    suspension: getSuspension(account),
    wasNationalIdReleased: Boolean(account.nationalIdReleasedAt),
  });
}

/** Returns the saved session at once, and keeps it in step with Firebase Auth and the server. */
export function useSession() {
  const { backend, reportError } = useDependencies();
  const userId = useStoreValue(sessionStore, (session) => session.userId);
  const stage = useStoreValue(sessionStore, getSessionStage);
  const saveSession = useSaveState(sessionStore);
  const [authUserId, setAuthUserId] = useState(null);
  const isAuthConfirmed = userId !== null && authUserId === userId;
  useSessionCleanup();

  useEffect(
    () =>
      subscribeToAuthUserId(backend, (currentUserId) => {
        setAuthUserId(currentUserId);
        // Auth signs out by itself when its refresh token has been revoked.
        if (currentUserId === null) saveSession((session) => endSession(session, 'revoked'));
      }),
    [backend, saveSession],
  );

  useEffect(() => {
    if (!isAuthConfirmed) return undefined;
    const handleAccount = (account, authTimeSeconds) =>
      saveSession((session) => applyAccount(session, account, authTimeSeconds));
    return subscribeToAccount(backend, userId, handleAccount, reportError);
  }, [backend, isAuthConfirmed, reportError, saveSession, userId]);

  useEffect(() => {
    if (!isAuthConfirmed || stage !== 'active') return undefined;
    const handleProfile = (profile) => {
      saveSession((session) => updateSession(session, { profile }));
      if (profile) refreshStaleClaims(backend, profile).catch(reportError);
    };
    // The rules deny the profile to a session that has ended. The denial can arrive without the
    // account's snapshot, which says why it ended, so a new connection requests that snapshot.
    const handleError = (error) => {
      if (error.code === 'permission-denied') restartConnection(backend).catch(reportError);
      else reportError(error);
    };
    return subscribeToProfile(backend, userId, handleProfile, handleError);
  }, [backend, isAuthConfirmed, reportError, saveSession, stage, userId]);

  return { userId, stage, isAuthConfirmed };
}
