/** The signed-in user, saved so that the app opens without waiting for Firebase Auth. */
export const sessionStore = {
  name: 'session',
  scope: 'device',
  version: 1,
  initialState: { userId: null, profile: null, pushToken: null },
};
