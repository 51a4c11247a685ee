/** The server's time minus the phone's, as last measured. */
export const serverClockStore = {
  name: 'serverClock',
  scope: 'device',
  version: 1,
  initialState: { offsetMs: 0 },
};
