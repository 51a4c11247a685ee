/** The signed-in user, saved so that the app opens without waiting for Firebase Auth. */
export const sessionStore = {
  name: 'session',
  scope: 'device',
  version: 1,
  initialState: {
    userId: null,
    profile: null,
    /** The result of `getSuspension`. */
    suspension: null,
    wasNationalIdReleased: false,
    /** The registered token. It outlives the session until the phone has invalidated it. */
    pushToken: null,
    /** Why the last session ended: "signedOut", "revoked" or "deleted". */
    endReason: null,
    /** The user of the last session, until that user's data has been erased from the phone. */
    endedUserId: null,
  },
};

/** Returns "signedOut", "suspended", "profileMissing" or "active". */
export function getSessionStage({ userId, suspension, profile }) {
  if (!userId) return 'signedOut';
  if (suspension) return 'suspended';
  return profile ? 'active' : 'profileMissing';
}

export function startSession({ userId, profile, suspension }) {
  return { ...sessionStore.initialState, userId, profile, suspension };
}

/** Ignores `changes` that arrive after the session has ended. */
export function updateSession({ userId }, changes) {
  return userId ? changes : {};
}

/** `useSessionCleanup` does the rest, so a restart cannot leave a session half ended. */
export function endSession({ userId, pushToken }, endReason) {
  return userId ? { ...sessionStore.initialState, pushToken, endReason, endedUserId: userId } : {};
}
